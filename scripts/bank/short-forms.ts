import { answerPositions, fillGap, isWord, rewrite, type FilledGap } from './gap-context';

const oneOf = (words: string): RegExp => new RegExp(`^(${words.trim().split(/\s+/).join('|')})$`);

const NEGATED = oneOf('do does did is are was were have has had could should would must need');
const IRREGULAR_NEGATIVES = new Map([
  ['can', "can't"],
  ['will', "won't"],
]);

const PERSONS = 'i you he she it we they';
const CLITICS = new Map([
  ['am', { short: "'m", after: oneOf('i') }],
  ['are', { short: "'re", after: oneOf('you we they') }],
  ['is', { short: "'s", after: oneOf('he she it that there what where who how') }],
  ['have', { short: "'ve", after: oneOf('i you we they') }],
  ['has', { short: "'s", after: oneOf('he she it') }],
  ['will', { short: "'ll", after: oneOf(PERSONS) }],
  ['would', { short: "'d", after: oneOf('i you he she we they') }],
]);

/** After one of these a pronoun is an object, an inverted subject or the end of a comparison. */
const NOT_BEFORE_SUBJECT = oneOf(`than as of for with to about from in on at over
  do does did can could will would should must`);
const ADVERB = oneOf(`never just already always ever only also really finally recently still
  actually certainly definitely probably now`);
/** After these sounds, 's is said as "is" and is not written. */
const HISSING_END = /(s|x|z|sh|ch|[cgsz]e)$/;
const PARTICIPLE = oneOf(`\\w+[^e]ed agreed been got had done gone seen made come become known
  grown shown flown drawn thrown worn torn taken given eaten written ridden driven spoken broken
  chosen stolen woken fallen forgotten hidden bought brought thought caught taught found lost left
  met read heard said paid told sold sent spent lent built kept slept felt learnt won run begun
  drunk sung swum put cut hurt understood`);
/** Each of these shows that the verb before it ends its clause, and so is stressed. */
const AFTER_CLAUSE = oneOf('and but or because if when now today');

function negative({ tokens, end }: FilledGap, at: number): string | undefined {
  const verb = tokens[at] ?? '';
  if (at + 1 >= end || tokens[at + 1] !== 'not' || tokens[at + 2] === 'only') return undefined;
  return NEGATED.test(verb) ? `${verb}n't` : IRREGULAR_NEGATIVES.get(verb);
}

/** "Tom ___" with "is running": the noun is printed, so the answer may start with 's. */
function followsNoun({ tokens, start }: FilledGap, at: number): boolean {
  const noun = tokens[at - 1];
  const inQuestion = tokens.slice(at).find((token) => !isWord(token)) === '?';
  const isBetweenWords = isWord(noun) && !ADVERB.test(noun ?? '') && !inQuestion;
  return at === start && isBetweenWords && !HISSING_END.test(noun ?? '');
}

function clitic(gap: FilledGap, at: number): string | undefined {
  const { tokens } = gap;
  const [verb = '', next = '', afterNext = ''] = tokens.slice(at);
  const form = CLITICS.get(verb);
  const afterPronoun =
    form?.after.test(tokens[at - 1] ?? '') && !NOT_BEFORE_SUBJECT.test(tokens[at - 2] ?? '');
  if (!form || !(afterPronoun || (form.short === "'s" && followsNoun(gap, at)))) return undefined;
  if (!isWord(next) || AFTER_CLAUSE.test(next)) return undefined;
  // "What's it?" is not English, though "What's it like?" is.
  if (next === 'it' && !isWord(afterNext)) return undefined;
  if (verb === 'would' && next === 'not') return undefined;
  const verbAfter = tokens.slice(at + 1).find((word) => word !== 'not' && !ADVERB.test(word));
  const isMainVerb = /^ha/.test(verb) && !PARTICIPLE.test(verbAfter ?? '');
  return isMainVerb ? undefined : form.short;
}

/** The answer with one contraction made, for each that is plainly good English in this prompt. */
export function shortForms(prompt: string, answer: string): string[] {
  const gap = fillGap(prompt, answer);
  return answerPositions(gap).flatMap((at) => {
    if (gap.tokens[at] === 'cannot') return [rewrite(gap, at, 1, "can't")];
    const forms: string[] = [];
    const [negated, ending] = [negative(gap, at), clitic(gap, at)];
    if (negated) forms.push(rewrite(gap, at, 2, negated));
    if (ending && at === gap.start) forms.push(rewrite(gap, at, 1, ending));
    else if (ending) forms.push(rewrite(gap, at - 1, 2, `${gap.tokens[at - 1]}${ending}`));
    return forms;
  });
}
