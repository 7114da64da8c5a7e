import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Hero } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { useExamClock } from '@/store/exam-clock';
import { examName } from './exam-name';

export function RunningHero({ paperId }: { paperId: string }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const minutes = useExamClock(({ secondsLeft = 0 }) => Math.ceil(secondsLeft / 60));
  return (
    <Hero
      testID="running-exam"
      label={t('home.hero.exam.label')}
      title={examName(t, paperId)}
      detail={t('exam.minutesLeft', { minutes })}
      action={{ label: t('home.hero.exam.button'), onPress: () => navigation.navigate('Exam') }}
    />
  );
}
