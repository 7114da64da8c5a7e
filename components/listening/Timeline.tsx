import { useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { Bar, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { clockTime, withinRecording } from '@/domain/listening/timeline';
import { useText } from '@/hooks/useText';

interface TimelineProps {
  positionSec: number;
  durationSec?: number;
  loading: boolean;
  /** Lets a finger drag the bar. The skip buttons do the same for keyboards and screen readers. */
  onSeek?: (positionSec: number) => void;
}

export function Timeline(props: TimelineProps): ReactElement {
  const { positionSec, durationSec = 0, loading, onSeek } = props;
  const { tw } = useTheme();
  const t = useText();
  const [width, setWidth] = useState(0);
  const [draggedSec, setDraggedSec] = useState<number>();
  const shownSec = draggedSec ?? positionSec;
  const secondAt = ({ nativeEvent }: GestureResponderEvent): number =>
    withinRecording((nativeEvent.locationX / width) * durationSec, durationSec);
  const drag = (event: GestureResponderEvent): void => setDraggedSec(secondAt(event));
  const times = [shownSec, ...(durationSec ? [durationSec] : [])].map(clockTime).join(' / ');
  return (
    <View
      testID="timeline"
      style={tw`min-h-12 flex-1 justify-center`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => onSeek !== undefined && durationSec > 0 && width > 0}
      onResponderGrant={drag}
      onResponderMove={drag}
      onResponderTerminate={() => setDraggedSec(undefined)}
      onResponderRelease={(event) => {
        setDraggedSec(undefined);
        onSeek?.(secondAt(event));
      }}
    >
      <View style={[tw`gap-1 pt-2`, { pointerEvents: 'none' }]}>
        <Bar share={durationSec && shownSec / durationSec} label={t('listening.progress')} />
        <Text variant="caption" colour="soft" testID="recording-time">
          {loading && draggedSec === undefined ? t('listening.loading') : times}
        </Text>
      </View>
    </View>
  );
}
