import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Hero, type HeroProps } from '@/components/ui';
import { entries } from '@/content/entries';
import { skillIds } from '@/content/skill-list';
import { nextStepFor, type NextStep } from '@/domain/next-step';
import type { SetScope } from '@/domain/rows/practice-set';
import { idsOf } from '@/domain/sets/play';
import { useOpenSet } from '@/hooks/useOpenSet';
import { useProgress } from '@/hooks/useProgress';
import { useLanguage, useText } from '@/hooks/useText';
import { scopeName } from '@/lib/labels';
import { useToday } from '@/store/today-store';

export function NextStepHero(): ReactElement {
  const t = useText();
  const language = useLanguage();
  const navigation = useNavigation();
  const openSet = useOpenSet();
  const tables = useProgress((all) => all);
  const today = useToday();

  const offer = (scope: SetScope, label: string): Pick<HeroProps, 'title' | 'action'> => ({
    title: scopeName(scope, language),
    action: { label, onPress: () => openSet(scope) },
  });

  const describe = (step: NextStep): HeroProps => {
    switch (step.kind) {
      case 'exam':
        return {
          label: t('home.hero.exam.label'),
          title: t('home.hero.exam.title'),
          detail: t('home.hero.exam.detail'),
          action: { label: t('home.hero.exam.button'), onPress: () => navigation.navigate('Exam') },
        };
      case 'resume': {
        const { scope, steps, results } = step.set;
        const counts = { part: Object.keys(results).length, whole: idsOf(steps).length };
        return {
          ...offer(scope, t('home.hero.resume.button')),
          label: t('home.hero.resume.label'),
          detail: t('home.hero.resume.detail', counts),
        };
      }
      case 'review':
        return {
          ...offer({ kind: 'review' }, t('home.hero.review.button')),
          label: t('home.hero.review.label'),
          title: t('home.hero.review.title', { count: step.due }),
          detail: t('home.hero.review.detail'),
        };
      case 'weak-spot':
        return {
          ...offer({ kind: 'skill', skill: step.score.skill }, t('home.hero.weak.button')),
          label: t('home.hero.weak.label'),
          detail: t('bank.recentScore', { ...step.score }),
        };
      case 'new-set':
        return {
          ...offer({ kind: 'task', taskType: step.taskType, filter: {} }, t('common.start')),
          label: t('home.hero.fresh.label'),
          detail: t('home.hero.fresh.detail', { number: step.taskType }),
        };
    }
  };

  return <Hero testID="hero" {...describe(nextStepFor(tables, { entries, skillIds }, today))} />;
}
