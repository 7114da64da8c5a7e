import type { ExamPaper } from '@/content/exam-papers';
import { labelOf, sectionOfTask } from '@/domain/exam/pages';
import { isBlank } from '@/domain/exam/submit';
import type { Sitting } from '@/domain/rows/exam-session';
import type { Translate } from '@/lib/i18n';
import type { Question } from '@/store/confirm-store';

/** Asked before a section is closed for good. It names whatever would be left undone. */
export function closingQuestion(
  t: Translate,
  { exercises, recording }: ExamPaper,
  { section, answers, essay, plays }: Sitting,
  step: 'close' | 'handIn',
): Question {
  const blanks = exercises
    .filter(
      (exercise) => sectionOfTask(exercise.taskType) === section && isBlank(exercise, answers),
    )
    .map((exercise) => labelOf(exercise, exercises));
  const lines = [
    t(`exam.${step}.message`),
    blanks.length > 0 && t('exam.undone.items', { labels: blanks.join(', ') }),
    section === 'listening' && recording && plays === 0 && t('exam.undone.recording'),
    section === 'writing' && essay.trim() === '' && t('exam.undone.essay'),
  ];
  return {
    title: t(`exam.${step}.title`),
    message: lines.filter(Boolean).join(' '),
    confirmLabel: t(`exam.${step}.button`),
    cancelLabel: t('exam.notYet'),
  };
}
