import type { Skill } from '@/types/content';

export const skills: Skill[] = require('./generated/skills.json');

export const skillIds = skills.map((skill) => skill.id);

export function findSkill(id: string | undefined): Skill | undefined {
  return skills.find((skill) => skill.id === id);
}
