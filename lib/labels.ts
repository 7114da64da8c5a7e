import { findSkill } from '@/content/skill-list';
import type { SetScope } from '@/domain/rows/practice-set';
import type { Language, Paper } from '@/types/content';
import { TRANSLATORS, type TextKey, type Translate } from './i18n';

export function taskName(t: Translate, taskType: number): string {
  return t(`bank.tasks.${taskType}` as TextKey);
}

export function paperName(
  t: Translate,
  { year, session }: Pick<Paper, 'year' | 'session'>,
): string {
  return t(`common.paper.${session}`, { year });
}

export function scopeName(scope: SetScope, language: Language): string {
  const t = TRANSLATORS[language];
  switch (scope.kind) {
    case 'task':
      return taskName(t, scope.taskType);
    case 'skill':
      return findSkill(scope.skill)?.name[language] ?? t('bank.bySkill');
    case 'review':
      return t('common.sections.mistakes');
    case 'misses':
      return t('player.misses');
  }
}
