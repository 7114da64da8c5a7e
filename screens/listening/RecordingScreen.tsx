import { useMemo, useState, type ReactElement } from 'react';
import { questionsOn } from '@/components/listening/questions';
import { RecordingPlayer } from '@/components/listening/RecordingPlayer';
import { BookletNote } from '@/components/papers/BookletNote';
import { SheetPage } from '@/components/papers/SheetPage';
import { Choices, Text } from '@/components/ui';
import { findPaper, findRecording } from '@/content/papers';
import { useText } from '@/hooks/useText';
import { paperName } from '@/lib/labels';
import type { ScreenProps } from '@/navigation/routes';
import type { Source } from '@/types/content';

const SOURCES: Source[] = ['original', 'exam'];

export function RecordingScreen({ route }: ScreenProps<'Recording'>): ReactElement | null {
  const { recordingId } = route.params;
  const t = useText();
  const recording = findRecording(recordingId);
  const paper = findPaper(recording?.paperId);
  const hasOwn = questionsOn(recordingId, 'original').length > 0;
  const [source, setSource] = useState(route.params.source ?? (hasOwn ? 'original' : 'exam'));
  const exercises = useMemo(() => questionsOn(recordingId, source), [recordingId, source]);
  if (!recording || !paper) return null;
  return (
    <SheetPage
      testID="recording"
      title={paperName(t, paper)}
      paperId={paper.id}
      exercises={exercises}
      pinned={<RecordingPlayer recording={recording} />}
    >
      {hasOwn && (
        <Choices
          testID="question-source"
          label={t('listening.questions')}
          value={source}
          choices={SOURCES.map((value) => ({ value, label: t(`listening.sources.${value}`) }))}
          onChange={setSource}
        />
      )}
      {source === 'original' && (
        <Text variant="small" colour="soft">
          {t('listening.originalNote')}
        </Text>
      )}
      {exercises.some(({ needsBooklet }) => needsBooklet) && <BookletNote paper={paper} />}
    </SheetPage>
  );
}
