import type { ReactElement } from 'react';
import { BookletLink } from '@/components/exercise/BookletLink';
import { Notice } from '@/components/ui';
import type { ExamPaper } from '@/content/exam-papers';
import { useText } from '@/hooks/useText';

/** What a paper needs besides the phone, said before its clock starts. */
export function PaperNeeds({ exam }: { exam: ExamPaper }): ReactElement {
  const { official, exercises, recording } = exam;
  const t = useText();
  if (!official) return <Notice tone="info" icon="checkmark" message={t('exam.needs.nothing')} />;
  const inBooklet = exercises.filter((exercise) => exercise.needsBooklet).length;
  const { version } = official;
  const counts = { part: inBooklet, whole: exercises.length, version };
  return (
    <>
      {inBooklet > 0 && (
        <Notice
          tone="hint"
          icon="book-outline"
          testID="needs-booklet"
          message={t(
            inBooklet === exercises.length ? 'exam.needs.booklet' : 'exam.needs.bookletForSome',
            counts,
          )}
        />
      )}
      {inBooklet > 0 && <BookletLink paper={official} />}
      {recording ? (
        <Notice tone="info" icon="headset-outline" message={t('exam.needs.internet')} />
      ) : (
        <Notice
          tone="hint"
          icon="volume-mute-outline"
          testID="no-recording"
          message={t('exam.needs.noRecording')}
        />
      )}
    </>
  );
}
