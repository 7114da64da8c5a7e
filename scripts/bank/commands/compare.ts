import { indexOfLetter } from '@/domain/letters';
import { findObstacle, isAccepted } from '@/domain/matching/match';
import { wholePrompt } from '../shown';
import type { ChoiceSolution, Solution, TypedSolution } from '../solutions';
import type { Command } from './command';
import { readSolutions } from './read-solutions';

type Finding = 'missedKey' | 'secondOption' | 'refused' | 'overLimit' | 'accepted';
type Disagreement = [Finding, string];

function choiceDisagreements({ item, defensible }: ChoiceSolution): Disagreement[] {
  const [key] = item.answers;
  const quote = (letter: string): string => `${letter} "${item.options[indexOfLetter(letter)]}"`;
  const named = `${defensible.map(quote).join(', ') || 'none'}; key: ${quote(key)}`;
  const found: Disagreement[] = [];
  if (!defensible.includes(key)) found.push(['missedKey', `key not defensible; solver: ${named}`]);
  if (defensible.length > 1) found.push(['secondOption', `several defensible options: ${named}`]);
  return found;
}

function typedDisagreements({ item, right, wrong }: TypedSolution): Disagreement[] {
  const key = `key: ${item.answers.join(' | ')}`;
  const refusal = (answer: string): Disagreement =>
    findObstacle(item, answer) === 'too-many-words'
      ? ['overLimit', `over the limit of ${item.maxWords} words: "${answer}"; ${key}`]
      : ['refused', `good answer refused: "${answer}"; ${key}`];
  return [
    ...right.filter((answer) => !isAccepted(item, answer)).map(refusal),
    ...wrong
      .filter((answer) => isAccepted(item, answer))
      .map((answer): Disagreement => ['accepted', `wrong answer accepted: "${answer}"; ${key}`]),
  ];
}

export function compareWithKeys(solutions: Solution[]): string[] {
  const results = solutions.map((solution) => ({
    item: solution.item,
    found: 'right' in solution ? typedDisagreements(solution) : choiceDisagreements(solution),
  }));
  const findings = results.flatMap(({ found }) => found.map(([finding]) => finding));
  const count = (finding: Finding): number => findings.filter((other) => other === finding).length;
  const typed = solutions.filter((solution) => 'right' in solution);
  const offered = typed.flatMap(({ right }) => right).length - count('overLimit');
  const percent = ((100 * count('refused')) / Math.max(offered, 1)).toFixed(2);
  return [
    ...results
      .filter(({ found }) => found.length > 0)
      .flatMap(({ item, found }) => [
        `${item.id}: ${wholePrompt(item).replaceAll('\n', ' / ')}`,
        ...found.map(([, message]) => `  ${message}`),
        '',
      ]),
    `Items: ${solutions.length} (${solutions.length - typed.length} choice, ${typed.length} typed)`,
    `Keys not among the defensible options: ${count('missedKey')}`,
    `Items with a second defensible option: ${count('secondOption')}`,
    `Good typed answers offered: ${offered}`,
    `Good typed answers refused: ${count('refused')} (${percent}%)`,
    `Answers over the word limit, left out of those two: ${count('overLimit')}`,
    `Wrong answers accepted: ${count('accepted')} of ${typed.flatMap(({ wrong }) => wrong).length}`,
  ];
}

export const compare: Command = (args) => ({ lines: compareWithKeys(readSolutions(args)) });
