import { RULE_CARDS_FILE, SKILLS_FILE, THEMES_FILE } from '../read-syllabus';
import { TOPICS_FILE } from '../read-topics';
import { faultsIn, type Rule } from './rule';

const MIN_ITEMS_PER_SKILL = 12;

export const coverage: Rule = ({ isWhole, items, skills, themes, ruleCards, topics }) => {
  if (!isWhole) return [];
  const inFile = (path: string, list: { id: string }[]): { path: string; id: string }[] =>
    list.map(({ id }) => ({ path, id }));
  return [
    ...faultsIn(inFile(SKILLS_FILE, skills), ({ id }) => {
      const count = items.filter((item) => item.skill === id).length;
      return [
        count < MIN_ITEMS_PER_SKILL &&
          `has ${count} of the ${MIN_ITEMS_PER_SKILL} items that a skill needs`,
      ];
    }),
    ...faultsIn(inFile(RULE_CARDS_FILE, skills), ({ id }) => {
      const count = ruleCards.filter((card) => card.skill === id).length;
      return [count !== 1 && `a skill needs one rule card, and this has ${count}`];
    }),
    ...faultsIn(inFile(THEMES_FILE, themes), ({ id }) => [
      !items.some((item) => item.theme === id) && 'no item has this theme',
    ]),
    ...faultsIn([{ path: TOPICS_FILE, id: 'all topics' }], () => [
      topics.length === 0 && 'there is no writing topic',
    ]),
  ];
};
