import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { runningExam } from '@/domain/exam/running';
import { useConfirmStore } from '@/store/confirm-store';
import { watchExamClock } from '@/store/exam-clock';
import { useProgressStore } from '@/store/progress-store';

/**
 * When time runs out, it opens the exam's screen over whatever is showing, and that screen hands the
 * exam in. Marking needs the bank's texts, which must not load with Home.
 */
export function ExamWatcher(): null {
  const navigation = useNavigation();
  const examId = useProgressStore(({ tables }) => runningExam(tables.exams)?.id);
  useEffect(() => {
    if (examId === undefined) return undefined;
    return watchExamClock(() => {
      useConfirmStore.getState().open?.answer(false);
      navigation.navigate('Exam');
    });
  }, [examId, navigation]);
  // The app may have handed an exam in while nobody was looking, and then been closed.
  useEffect(() => {
    const { exams } = useProgressStore.getState().tables;
    const sessionId = Object.keys(exams).find((id) => exams[id]?.unread);
    if (sessionId !== undefined) navigation.navigate('ExamResults', { sessionId });
  }, [navigation]);
  return null;
}
