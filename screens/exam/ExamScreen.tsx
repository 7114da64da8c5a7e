import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { ExamPlayer } from '@/components/exam/ExamPlayer';
import { MissingPaper } from '@/components/exam/MissingPaper';
import { Screen } from '@/components/ui';
import { findExamPaper } from '@/content/exam-papers';
import { runningExam } from '@/domain/exam/running';
import { abandonExam } from '@/domain/exam/sitting';
import { submitExam } from '@/domain/exam/submit';
import { useProgress } from '@/hooks/useProgress';
import type { ScreenProps } from '@/navigation/routes';
import { useExamClock } from '@/store/exam-clock';
import { commit } from '@/store/progress-store';

export function ExamScreen({ navigation }: ScreenProps<'Exam'>): ReactElement {
  const exams = useProgress((tables) => tables.exams);
  const [sessionId] = useState(() => runningExam(exams)?.id ?? '');
  const timeUp = useExamClock(({ secondsLeft }) => secondsLeft === 0);
  const { state, paperId = '', sitting } = exams[sessionId] ?? {};
  const exam = findExamPaper(paperId);
  // An update may have shortened the section since the page was stored.
  const pages = exam?.pages.filter(({ section }) => section === sitting?.section) ?? [];
  const page = pages[sitting?.page ?? 0] ?? pages[0];

  const handIn = (): void => commit(exam ? submitExam(sessionId, exam.exercises) : abandonExam);
  const handInUnasked = useEffectEvent(handIn);
  const isOver = state === 'inProgress' && (timeUp || !page);
  useEffect(() => {
    if (isOver) handInUnasked();
  }, [isOver]);
  useEffect(() => {
    if (state === 'finished') navigation.replace('ExamResults', { sessionId });
  }, [state, navigation, sessionId]);

  if (!exam) return <MissingPaper />;
  if (!sitting || !page || isOver) return <Screen finish testID="exam-ending" />;
  return <ExamPlayer {...{ exam, page, sitting }} onHandIn={handIn} />;
}
