import type { RuleCard } from '@/types/content';

export function findRuleCard(skill: string): RuleCard | undefined {
  const cards: RuleCard[] = require('./generated/rule-cards.json');
  return cards.find((card) => card.skill === skill);
}
