import { goodAnswers } from '@/domain/matching/match';
import type { Exercise, RuleCard } from '@/types/content';
import type { Material } from './material';
import { RULE_CARDS_FILE } from './read-syllabus';
import type { Place } from './rules/rule';
import { hasPolishCue, passageText } from './wording';

type Texts = (string | undefined)[];

/** What a learner reads of one item, passage, card or topic, sorted by language. */
export interface Prose extends Place {
  english?: Texts;
  polish?: Texts;
  /** English that may have American spelling. */
  answers?: Texts;
  /** Not ours to correct, or wrong on purpose. The Polish text may quote it. */
  quotable?: Texts;
}

function wrongForms(item: Exercise): Texts {
  return item.kind === 'typed' ? (item.wrongAnswers ?? []).map((wrong) => wrong.answer) : [];
}

function itemProse(item: Exercise): Omit<Prose, keyof Place> {
  if (item.kind === 'choice') {
    const isPolish = item.form === 'situation';
    // Shared options are read once, with the passage's first item.
    const repeatsOptions = item.form !== 'cloze' && (item.gap ?? 1) > 1;
    return {
      english: [isPolish ? '' : item.prompt, ...(repeatsOptions ? [] : item.options)],
      polish: [isPolish ? item.prompt : '', item.explanation],
    };
  }
  const reasons = (item.wrongAnswers ?? []).map((wrong) => wrong.why);
  return {
    english: [item.prompt, item.sourceSentence, hasPolishCue(item) ? '' : item.cue],
    polish: [item.explanation, ...reasons, hasPolishCue(item) ? item.cue : ''],
    answers: goodAnswers(item),
    quotable: wrongForms(item),
  };
}

function cardProse({ skill, rule, examples, trap }: RuleCard): Prose {
  return {
    path: RULE_CARDS_FILE,
    id: skill,
    english: [...examples.map((example) => example.en), trap.right],
    polish: [rule, ...examples.map((example) => example.pl), trap.why],
    quotable: [trap.wrong],
  };
}

/** All the text that this project wrote. */
export function allProse(material: Material): Prose[] {
  const passages = new Map(material.passages.map((text) => [text.id, passageText(text)]));
  return [
    ...material.items.map((item) => {
      const prose = itemProse(item);
      const quotable = [...(prose.quotable ?? []), passages.get(item.passageId ?? '')];
      return { path: item.path, id: item.id, ...prose, quotable };
    }),
    ...material.passages.map(({ path, id }) => ({ path, id, english: [passages.get(id)] })),
    ...material.officialItems.map((item) => ({
      path: item.path,
      id: item.id,
      polish: [item.explanation],
      quotable: [...item.answers, ...wrongForms(item)],
    })),
    ...material.ruleCards.map(cardProse),
    ...material.flashcards.map(({ path, id, term, example, translation }) => ({
      path,
      id,
      english: [term, example],
      polish: [translation],
    })),
    ...material.topics.map(({ path, id, title, text, points }) => ({
      path,
      id,
      polish: [title, text, ...points],
    })),
  ];
}
