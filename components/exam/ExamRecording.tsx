import type { ReactElement } from 'react';
import { RecordingPlayer } from '@/components/listening/RecordingPlayer';
import { Notice } from '@/components/ui';
import { beginPlay, endPlay, MAX_PLAYS, notePlayPosition } from '@/domain/exam/sitting';
import type { Sitting } from '@/domain/rows/exam-session';
import { useText } from '@/hooks/useText';
import { commit } from '@/store/progress-store';
import type { Recording } from '@/types/content';

interface ExamRecordingProps extends Pick<Sitting, 'plays' | 'playedToSec'> {
  recording?: Recording;
}

export function ExamRecording({ recording, plays, playedToSec }: ExamRecordingProps): ReactElement {
  const t = useText();
  if (!recording) {
    return <Notice tone="hint" icon="volume-mute-outline" message={t('exam.needs.noRecording')} />;
  }
  return (
    <RecordingPlayer
      recording={recording}
      exam={{
        playsLeft: MAX_PLAYS - plays,
        startSec: playedToSec ?? 0,
        onBegin: () => commit(beginPlay),
        onPosition: (positionSec) => commit(notePlayPosition(positionSec)),
        onEnd: () => commit(endPlay),
      }}
    />
  );
}
