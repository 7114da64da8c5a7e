import { z } from 'zod';
import type { RuleCard, Skill, Theme } from '@/types/content';
import { readChecked } from '../content/read-checked';
import { id, text } from './schema';

export const SKILLS_FILE = 'content/skills.json';
export const THEMES_FILE = 'content/themes.json';
export const RULE_CARDS_FILE = 'content/rule-cards.json';

const bilingual = z.strictObject({ pl: text, en: text });
const theme = z.strictObject({ id, name: bilingual });
const skill = theme.extend({ group: z.enum(['grammar', 'vocabulary', 'functions', 'reading']) });
const ruleCard = z.strictObject({
  skill: id,
  rule: text,
  examples: z.array(bilingual).min(1),
  trap: z.strictObject({ wrong: text.optional(), right: text.optional(), why: text }),
});

export function readSkills(): Skill[] {
  return readChecked(SKILLS_FILE, z.array(skill));
}

export function readThemes(): Theme[] {
  return readChecked(THEMES_FILE, z.array(theme));
}

export function readRuleCards(): RuleCard[] {
  return readChecked(RULE_CARDS_FILE, z.array(ruleCard));
}
