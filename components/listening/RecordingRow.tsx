import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, Pill, Square, type IconName, type Tone } from '@/components/ui';
import { useText } from '@/hooks/useText';
import { paperName } from '@/lib/labels';
import type { Paper, Recording } from '@/types/content';
import { questionsOn } from './questions';
import { useAvailability, type Availability } from './useAvailability';

const LOOKS: Record<Availability, { tone: Tone; icon: IconName }> = {
  stream: { tone: 'quiet', icon: 'cloud-outline' },
  downloading: { tone: 'info', icon: 'cloud-download-outline' },
  saved: { tone: 'right', icon: 'checkmark' },
};

export function RecordingRow(props: { paper: Paper; recording: Recording }): ReactElement {
  const { paper, recording } = props;
  const t = useText();
  const navigation = useNavigation();
  const { id, durationSec } = recording;
  const availability = useAvailability(id);
  const standsAlone =
    questionsOn(id, 'original').length > 0 ||
    questionsOn(id, 'exam').some(({ needsBooklet }) => !needsBooklet);
  return (
    <ListRow
      testID={`recording-${paper.id}`}
      title={paperName(t, paper)}
      caption={t(standsAlone ? 'listening.noBooklet' : 'listening.needsBooklet')}
      leading={<Square gradient="listening" icon="headset-outline" />}
      onPress={() => navigation.navigate('Recording', { recordingId: id })}
    >
      <Pill {...LOOKS[availability]} label={t(`listening.availability.${availability}`)} />
      {durationSec !== undefined && (
        <Pill label={t('listening.minutes', { minutes: Math.round(durationSec / 60) })} />
      )}
    </ListRow>
  );
}
