import { randomUUID } from 'expo-crypto';
import { useRef, type ReactElement } from 'react';
import { examName } from '@/components/exam/exam-name';
import { MissingPaper } from '@/components/exam/MissingPaper';
import { PaperNeeds } from '@/components/exam/PaperNeeds';
import { RulesCard } from '@/components/exam/RulesCard';
import { Button, Header, Screen } from '@/components/ui';
import { findExamPaper } from '@/content/exam-papers';
import { runningExam } from '@/domain/exam/running';
import { startExam, startExamInstead } from '@/domain/exam/sitting';
import { useProgress } from '@/hooks/useProgress';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { askToConfirm } from '@/store/confirm-store';
import { commit } from '@/store/progress-store';

export function ExamRulesScreen({ route, navigation }: ScreenProps<'ExamRules'>): ReactElement {
  const { paperId } = route.params;
  const t = useText();
  const running = runningExam(useProgress((tables) => tables.exams));
  const steady = useSteady(paperId);
  const started = useRef(false);
  const exam = findExamPaper(paperId);
  const section = exam?.pages[0]?.section;
  if (!exam || !section) return <MissingPaper />;

  const start = async (): Promise<void> => {
    if (started.current) return;
    const agreed =
      !running ||
      (await askToConfirm({
        title: t('exam.abandon.title'),
        message: t('exam.abandon.message', { paper: examName(t, running.session.paperId) }),
        confirmLabel: t('exam.abandon.button'),
        destructive: true,
      }));
    if (!agreed) return;
    started.current = true;
    commit((running ? startExamInstead : startExam)(randomUUID(), exam.paper, section));
    navigation.replace('Exam');
  };

  return (
    <Screen
      testID="exam-rules"
      header={<Header title={examName(t, paperId)} />}
      footer={
        <Button testID="start-exam" label={t('exam.start')} waiting={!steady} onPress={start} />
      }
    >
      <PaperNeeds exam={exam} />
      <RulesCard exam={exam} />
    </Screen>
  );
}
