import type { Material } from './material';
import { answersAccepted } from './rules/answers-accepted';
import { coverage } from './rules/coverage';
import { everyTextUsed } from './rules/every-text-used';
import { flashcardDeck } from './rules/flashcard-deck';
import { flashcardExample } from './rules/flashcard-example';
import { fullForm } from './rules/full-form';
import { givenWordKept } from './rules/given-word';
import { knownLabels } from './rules/known-labels';
import { letterBalance } from './rules/letter-balance';
import { longestOption } from './rules/longest-option';
import { markup } from './rules/markup';
import { mockPapers } from './rules/mock-papers';
import { nearDuplicate } from './rules/near-duplicate';
import { negativeQuestion } from './rules/negative-question';
import { oneGap } from './rules/one-gap';
import { optionLetter } from './rules/option-letter';
import { optionsDiffer } from './rules/options-differ';
import { passageGaps } from './rules/passage-gaps';
import { releasedIds } from './rules/released-ids';
import { repeatedExplanation } from './rules/repeated-explanation';
import { sameScene } from './rules/same-scene';
import { sharedOptions } from './rules/shared-options';
import { shortForm } from './rules/short-form';
import { shortList } from './rules/short-list';
import { spelling } from './rules/spelling';
import { uniqueIds } from './rules/unique-ids';
import { wordLimit } from './rules/word-limit';
import { wrongAnswersRefused } from './rules/wrong-answers-refused';
import type { Fault, Rule } from './rules/rule';

export const RULES: Record<string, Rule> = {
  'unique-ids': uniqueIds,
  'released-ids': releasedIds,
  'known-labels': knownLabels,
  'one-gap': oneGap,
  'answers-accepted': answersAccepted,
  'word-limit': wordLimit,
  'given-word': givenWordKept,
  'short-form': shortForm,
  'full-form': fullForm,
  'negative-question': negativeQuestion,
  'short-list': shortList,
  'wrong-answers-refused': wrongAnswersRefused,
  'options-differ': optionsDiffer,
  'passage-gaps': passageGaps,
  'shared-options': sharedOptions,
  'every-text-used': everyTextUsed,
  'option-letter': optionLetter,
  'letter-balance': letterBalance,
  'longest-option': longestOption,
  'near-duplicate': nearDuplicate,
  'same-scene': sameScene,
  'repeated-explanation': repeatedExplanation,
  markup,
  spelling,
  coverage,
  'flashcard-deck': flashcardDeck,
  'flashcard-example': flashcardExample,
  'mock-papers': mockPapers,
};

export function describeFault({ path, id, message }: Fault): string {
  return `${path}: ${id}: ${message}`;
}

/** A line for each fault, naming its file, item and rule, with each file's faults together. */
export function findFaults(material: Material): string[] {
  return Object.entries(RULES)
    .flatMap(([name, rule]) => rule(material).map((fault) => `${describeFault(fault)} [${name}]`))
    .sort();
}
