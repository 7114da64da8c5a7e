import { RULE_CARDS_FILE, SKILLS_FILE, THEMES_FILE } from '../read-syllabus';
import { faultsIn, type Place, type Rule } from './rule';

export const knownLabels: Rule = ({
  items,
  officialItems,
  ruleCards,
  flashcards,
  skills,
  themes,
}) => {
  const labelled: (Place & { skill?: string; theme?: string })[] = [
    ...items,
    ...officialItems,
    ...ruleCards.map(({ skill }) => ({ path: RULE_CARDS_FILE, id: skill, skill })),
    ...flashcards.map((card) => ({ ...card, theme: card.categoryId })),
  ];
  const lacks = (list: { id: string }[], label?: string): boolean =>
    label !== undefined && !list.some(({ id }) => id === label);
  return faultsIn(labelled, ({ skill, theme }) => [
    lacks(skills, skill) && `the skill "${skill}" is not in ${SKILLS_FILE}`,
    lacks(themes, theme) && `the theme "${theme}" is not in ${THEMES_FILE}`,
  ]);
};
