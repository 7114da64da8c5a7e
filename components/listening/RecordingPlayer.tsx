import { useNetworkState } from 'expo-network';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Choices, Icon, IconButton, Notice, Pill, Row, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { cueAt, startOfTask, withinRecording } from '@/domain/listening/timeline';
import { useText } from '@/hooks/useText';
import { isRunning } from '@/services/audio/playback';
import type { Recording } from '@/types/content';
import { Timeline } from './Timeline';
import { useAvailability } from './useAvailability';
import { usePlayback, type ExamPlays } from './usePlayback';

const SKIP_SEC = 10;

interface RecordingPlayerProps {
  /** Give the player a `key` if this can change. */
  recording: Recording;
  /** Only this task is being asked, so the player opens at its cue and offers no others. */
  task?: number;
  /** Exam conditions: no seeking, and counted plays. */
  exam?: ExamPlays;
}

export function RecordingPlayer({ recording, task, exam }: RecordingPlayerProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const startSec = exam ? exam.startSec : startOfTask(recording, task);
  const [state, playback] = usePlayback(recording, startSec, exam);
  const { phase, positionSec, durationSec = recording.durationSec } = state;
  const saved = useAvailability(recording.id) === 'saved';
  const offline = useNetworkState().isConnected === false && !saved && phase !== 'playing';
  const problem = offline ? 'offline' : phase === 'failed' && 'unavailable';

  const running = isRunning(state);
  const usedUp = exam !== undefined && exam.playsLeft <= 0 && positionSec === 0;
  const disabled = !running && (usedUp || problem !== false);
  const canSeek = !exam && !problem;
  const seek = (seconds: number): void => playback.seekTo(withinRecording(seconds, durationSec));

  return (
    <Card testID="recording-player" style={tw`gap-1 px-3 py-2`}>
      <View style={tw`flex-row items-center`}>
        <Tap
          testID={running ? 'pause' : 'play'}
          aria-label={t(running ? 'listening.pause' : 'listening.play')}
          disabled={disabled}
          onPress={() => (running ? playback.pause() : playback.play())}
          style={tw.style(
            `mr-3 items-center justify-center rounded-full ${disabled ? 'bg-outline' : 'bg-action'}`,
          )}
        >
          <Icon name={running ? 'pause' : 'play'} colour={disabled ? 'quietInk' : 'onAction'} />
        </Tap>
        <Timeline
          positionSec={positionSec}
          durationSec={durationSec}
          loading={phase === 'loading'}
          onSeek={canSeek ? seek : undefined}
        />
        <View style={tw`-mr-1 ml-1 flex-row`}>
          {canSeek && (
            <>
              <IconButton
                icon="play-back"
                label={t('listening.back', { seconds: SKIP_SEC })}
                onPress={() => seek(positionSec - SKIP_SEC)}
              />
              <IconButton
                icon="play-forward"
                label={t('listening.forward', { seconds: SKIP_SEC })}
                onPress={() => seek(positionSec + SKIP_SEC)}
              />
            </>
          )}
          {problem === 'unavailable' && (
            <IconButton
              testID="retry-recording"
              icon="refresh"
              label={t('common.tryAgain')}
              onPress={() => playback.play()}
            />
          )}
        </View>
      </View>
      {exam && (
        <View style={tw`items-start`}>
          <Pill testID="plays-left" label={t('listening.playsLeft', { plays: exam.playsLeft })} />
        </View>
      )}
      {problem && (
        <Notice
          urgent
          tone="hint"
          testID="recording-problem"
          icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
          message={t(`listening.${problem}`)}
        />
      )}
      {canSeek && task === undefined && recording.cues && (
        <Row>
          <Text variant="smallBold" colour="soft">
            {t('listening.task')}
          </Text>
          <View style={tw`shrink grow`}>
            <Choices
              testID="cues"
              label={t('listening.jump')}
              value={cueAt(recording, positionSec)}
              choices={recording.cues.map((cue) => ({ value: cue, label: String(cue.task) }))}
              onChange={(cue) => seek(cue?.startSec ?? 0)}
            />
          </View>
        </Row>
      )}
    </Card>
  );
}
