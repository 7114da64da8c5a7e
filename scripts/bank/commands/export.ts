import type { Exercise, Passage } from '@/types/content';
import { loadContent } from '../../content/load-content';
import { acceptedAnswers, wholePrompt, wholeText } from '../shown';
import { readOptions, type Command } from './command';

export function exported(item: Exercise, passage?: Passage): object {
  const { id, taskType, source, year, session, explanation, audioId, skill, place } = item;
  const key =
    item.kind === 'typed'
      ? { answers: acceptedAnswers(item), maxWords: item.maxWords }
      : {
          // An untitled text has no name to be offered by, so it stands for itself.
          options: item.options.map((option, at) => option || passage?.sections?.[at]?.text || ''),
          answers: item.answers,
        };
  return {
    ...{ id, taskType, source, year, session, prompt: wholePrompt(item) },
    ...key,
    ...{ explanation, audioId, skill, passage: passage && wholeText(passage) },
    ...(place && { label: place.label, needsBooklet: item.needsBooklet ?? false }),
  };
}

export const exportBank: Command = (args) => {
  readOptions(args, {});
  const { exercises, passages } = loadContent();
  const byId = new Map(passages.map((passage) => [passage.id, passage]));
  const all = exercises.map((item) => exported(item, byId.get(item.passageId ?? '')));
  return { lines: [JSON.stringify(all, null, 2)] };
};
