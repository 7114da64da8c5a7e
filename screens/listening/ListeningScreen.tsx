import type { ReactElement } from 'react';
import { RecordingRow } from '@/components/listening/RecordingRow';
import { Header, Screen, Text } from '@/components/ui';
import { findRecording, papers } from '@/content/papers';
import { useText } from '@/hooks/useText';
import { paperName } from '@/lib/labels';

const newestFirst = [...papers].reverse();
const silent = papers.filter((paper) => paper.recordingId === undefined);

export function ListeningScreen(): ReactElement {
  const t = useText();
  return (
    <Screen testID="listening" header={<Header title={t('common.sections.listening')} />}>
      <Text variant="small" colour="soft">
        {t('listening.intro')}
      </Text>
      {newestFirst.map((paper) => {
        const recording = findRecording(paper.recordingId);
        return recording && <RecordingRow key={paper.id} paper={paper} recording={recording} />;
      })}
      {silent.length > 0 && (
        <Text variant="small" colour="soft">
          {t('listening.missing', {
            papers: silent.map((paper) => paperName(t, paper)).join(', '),
          })}
        </Text>
      )}
    </Screen>
  );
}
