import { wordsIn } from '../wording';
import { faultsIn, type Rule } from './rule';

/** Words of a term that a sentence replaces or leaves out. */
const PLACEHOLDER = /^(a|an|the|to|be|sb|sth|somebody|someone|something|one|your|yourself)('s)?$/;

const IRREGULAR = `break broke broken, bring brought, build built, buy bought, catch caught,
  child children, choose chose chosen, come came, do did done, drink drank drunk, drive drove driven,
  eat ate eaten, fall fell fallen, feed fed, feel felt, find found, fly flew flown, foot feet,
  get got, give gave given, go went gone, grow grew grown, have has had, keep kept, knife knives,
  leaf leaves, leave left, lend lent, lose lost, make made, meet met, mouse mice, pay paid,
  ride rode ridden, run ran, see saw seen, sell sold, send sent, shelf shelves, sing sang sung,
  sleep slept, spend spent, swim swam swum, take took taken, teach taught, tell told,
  throw threw thrown, tooth teeth, wake woke woken, wear wore worn, win won, write wrote written`
  .split(',')
  .map(wordsIn);

function isFormOf(word: string, base: string): boolean {
  const stems = [base, base.replace(/e$/, ''), base.replace(/y$/, 'i'), base + base.slice(-1)];
  const endings = ['', 's', 'es', "'s", 'ed', 'ing', 'er', 'est'];
  return (
    stems.some((stem) => endings.some((ending) => word === stem + ending)) ||
    IRREGULAR.some((forms) => forms[0] === base && forms.includes(word))
  );
}

export const flashcardExample: Rule = ({ flashcards }) =>
  faultsIn(flashcards, ({ term, example }) => {
    const needed = wordsIn(term.replace(/\(.*?\)/g, '')).filter((word) => !PLACEHOLDER.test(word));
    const isUsed = (base: string): boolean => wordsIn(example).some((word) => isFormOf(word, base));
    return [!needed.every(isUsed) && `the example does not use "${term}"`];
  });
