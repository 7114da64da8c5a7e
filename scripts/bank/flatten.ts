import type { Exercise, Passage } from '@/types/content';
import type { BankFile } from './schema';

export interface Flattened {
  exercises: Exercise[];
  passages: Passage[];
}

const TASK_TYPES: Record<Exclude<BankFile['form'], 'listening-choice'>, number> = {
  situation: 5,
  'dialogue-word': 6,
  'dialogue-open': 6,
  'dialogue-translation': 6,
  'short-text': 7,
  'missing-sentences': 8,
  'match-texts': 9,
  'word-bank': 11,
  cloze: 12,
  brackets: 13,
  keyword: 13,
  translation: 13,
};

type PassageFile = Extract<BankFile, { passages: unknown }>;

function flattenPassage(form: PassageFile['form'], written: PassageFile['passages'][0]): Flattened {
  const { id, theme, title } = written;
  const sections = 'sections' in written ? written.sections : undefined;
  const shared = 'options' in written ? written.options : sections?.map((part) => part.title);
  const exercises = written.items.map(({ answer, ...item }, index): Exercise => ({
    ...('prompt' in item ? undefined : { gap: index + 1 }),
    prompt: '',
    options: shared ?? [],
    ...item,
    kind: 'choice',
    form,
    taskType: TASK_TYPES[form],
    source: 'original',
    theme,
    passageId: id,
    answers: [answer],
  }));
  const text = 'text' in written ? written.text : '';
  return { exercises, passages: [{ id, title, text, sections }] };
}

/** Turns what an author writes into what the app reads: one exercise for each scored answer. */
export function flatten(file: BankFile): Flattened {
  if ('passages' in file) {
    const parts = file.passages.map((passage) => flattenPassage(file.form, passage));
    return {
      exercises: parts.flatMap((part) => part.exercises),
      passages: parts.flatMap((part) => part.passages),
    };
  }
  const common = { form: file.form, source: 'original' } as const;
  if (file.form === 'listening-choice') {
    const exercises = file.items.map(({ answer, recordingTask, ...item }): Exercise => ({
      ...item,
      ...common,
      kind: 'choice',
      taskType: recordingTask,
      audioId: file.audioId,
      answers: [answer],
    }));
    return { exercises, passages: [] };
  }
  const taskType = TASK_TYPES[file.form];
  const exercises = file.items.map((item): Exercise => {
    if ('answers' in item) return { ...item, ...common, kind: 'typed', taskType };
    const { answer, ...rest } = item;
    return { ...rest, ...common, kind: 'choice', taskType, answers: [answer] };
  });
  return { exercises, passages: [] };
}
