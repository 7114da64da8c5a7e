import type { Exercise, ExerciseWording, OfficialContent, Paper, Recording } from '@/types/content';

import { exerciseId, loadCatalogue, loadNotes } from './catalogue';
import type { ItemKey, ItemNote, PaperKey, TaskKey } from './catalogue';
import { defaultPackDir, readPack } from './pack';

const TIME_LIMIT_MIN = 120;

function recordingOf({ id, recording }: PaperKey): Recording | undefined {
  return recording && { id: `cke-${id}`, paperId: id, ...recording };
}

function toPaper(paper: PaperKey): Paper {
  const { id, year, session, form, version, pageUrl, bookletUrl } = paper;
  return {
    id,
    year,
    session,
    form,
    version,
    pageUrl,
    bookletUrl,
    recordingId: recordingOf(paper)?.id,
    timeLimitMin: TIME_LIMIT_MIN,
    tasks: paper.tasks.map(({ number, pages, items }) => ({
      number,
      pages,
      exerciseIds: items.map(({ label }) => exerciseId(id, label)),
    })),
  };
}

function toExercise(
  paper: PaperKey,
  task: TaskKey,
  item: ItemKey,
  note?: ItemNote,
  wording?: ExerciseWording,
): Exercise {
  const { options, cue, sourceSentence, ...shown } = wording ?? { prompt: '' };
  const base = {
    id: exerciseId(paper.id, item.label),
    taskType: task.number,
    form: task.form,
    source: 'exam' as const,
    year: paper.year,
    session: paper.session,
    place: { paperId: paper.id, label: item.label, pages: task.pages },
    audioId: task.form.startsWith('listening') ? recordingOf(paper)?.id : undefined,
    skill: note?.skill,
    explanation: note?.explanation,
    needsBooklet: !wording,
    ...shown,
  };
  if (task.letters) {
    const blankOptions = [...task.letters].map(() => '');
    return {
      ...base,
      kind: 'choice',
      options: options ?? blankOptions,
      answers: [item.answers[0]],
    };
  }
  return {
    ...base,
    kind: 'typed',
    cue,
    sourceSentence,
    answers: [...item.answers, ...(note?.variants ?? [])],
    rareAnswers: note?.rareVariants,
    alsoAccepted: item.alsoAccepted,
    wrongAnswers: item.rejected?.map((answer) => ({ answer })),
    maxWords: task.maxWords,
    byMeaning: task.form === 'listening-gaps' || task.form === 'polish-gaps' || undefined,
    twoBlanks: item.twoBlanks,
  };
}

/** The catalogue's answer sheets, with the imported wording and added papers laid over them. */
export function loadOfficialContent(packDir: string = defaultPackDir()): OfficialContent {
  const catalogue = loadCatalogue();
  const pack = readPack(packDir);
  // A paper once added with a key file may since have joined the catalogue, whose key then wins.
  const added = pack.flatMap(({ key }) =>
    key && !catalogue.some(({ id }) => id === key.id) ? [key] : [],
  );
  const keys = [...catalogue, ...added].sort((a, b) => a.id.localeCompare(b.id));

  const exercises = keys.flatMap((paper) => {
    const notes = loadNotes(paper.id);
    const wording = pack.find(({ paperId }) => paperId === paper.id)?.wording;
    return paper.tasks.flatMap((task) =>
      task.items.map((item) =>
        toExercise(paper, task, item, notes[item.label], wording?.[item.label]),
      ),
    );
  });

  return {
    papers: keys.map(toPaper),
    recordings: keys.flatMap((paper) => recordingOf(paper) ?? []),
    exercises,
    passages: pack.flatMap(({ passages }) => passages),
  };
}
