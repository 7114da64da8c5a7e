import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { deviceAudio } from '@/services/audio/device-audio';
import { Playback, type PlaybackState } from '@/services/audio/playback';
import { forgetRecording, savedPath, saveRecording } from '@/store/recording-store';
import type { Recording } from '@/types/content';

/** A play is one run of the whole recording. The caller stores all of this, so a restart resets nothing. */
export interface ExamPlays {
  /** Plays not yet begun. One that is under way can be finished even at 0. */
  playsLeft: number;
  /** Where the play under way stands, or 0 if there is none. Read once, when the player appears. */
  startSec: number;
  /** A new play has really made sound. `onPosition` follows at once. */
  onBegin: () => void;
  /** Called every few seconds of a play, and when it stops short of its end. */
  onPosition: (positionSec: number) => void;
  onEnd: () => void;
}

const REPORT_EVERY_SEC = 3;

interface Session {
  playback: Playback;
  reportTo: (exam: ExamPlays | undefined) => void;
}

function startSession(
  recording: Recording,
  startSec: number,
  show: (state: PlaybackState) => void,
): Session {
  let exam: ExamPlays | undefined;
  let reportedSec = startSec;
  let copy: string | undefined;
  let offeredToCache = false;

  const report = ({ phase, positionSec }: PlaybackState): void => {
    if (positionSec <= reportedSec) return;
    if (reportedSec === 0) exam?.onBegin();
    else if (phase === 'playing' && positionSec - reportedSec < REPORT_EVERY_SEC) return;
    reportedSec = positionSec;
    exam?.onPosition(positionSec);
  };
  const owner = {
    locate: (): string => {
      copy = savedPath(recording.id);
      if (!copy) forgetRecording(recording.id);
      offeredToCache = false;
      return copy ?? recording.remoteUrl;
    },
    onChange: (state: PlaybackState): void => {
      show(state);
      report(state);
      if (state.phase === 'failed' && copy) forgetRecording(recording.id);
      if (state.phase === 'playing' && !offeredToCache) {
        offeredToCache = true;
        void saveRecording(recording);
      }
    },
    onEnd: (): void => {
      reportedSec = 0;
      exam?.onEnd();
    },
  };
  return {
    playback: new Playback(deviceAudio, owner, startSec),
    reportTo: (latest) => {
      exam = latest;
    },
  };
}

/** The playback of one recording, for as long as its screen is in front. */
export function usePlayback(
  recording: Recording,
  startSec: number,
  exam?: ExamPlays,
): [PlaybackState, Playback] {
  const [state, setState] = useState<PlaybackState>({ phase: 'stopped', positionSec: startSec });
  const [{ playback, reportTo }] = useState(() => startSession(recording, startSec, setState));
  useEffect(() => reportTo(exam), [reportTo, exam]);
  useFocusEffect(
    useCallback(() => {
      // A phone silences an app in the background, which would pass for a stalled stream.
      const watch = AppState.addEventListener('change', (next) => {
        if (next === 'background') playback.pause();
      });
      return () => {
        watch.remove();
        playback.stop();
      };
    }, [playback]),
  );
  return [state, playback];
}
