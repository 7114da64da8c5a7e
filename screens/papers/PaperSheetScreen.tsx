import { useMemo, type ReactElement } from 'react';
import { BookletNote } from '@/components/papers/BookletNote';
import { SheetPage } from '@/components/papers/SheetPage';
import { Button, Text } from '@/components/ui';
import { findExercises } from '@/content/exercises';
import { findPaper } from '@/content/papers';
import { useText } from '@/hooks/useText';
import { paperName } from '@/lib/labels';
import type { ScreenProps } from '@/navigation/routes';

export function PaperSheetScreen(props: ScreenProps<'PaperSheet'>): ReactElement | null {
  const { route, navigation } = props;
  const t = useText();
  const paper = findPaper(route.params.paperId);
  const exercises = useMemo(
    () => findExercises(paper?.tasks.flatMap((task) => task.exerciseIds) ?? []),
    [paper],
  );
  if (!paper) return null;
  const { recordingId } = paper;
  return (
    <SheetPage
      bare
      testID="paper-sheet"
      title={paperName(t, paper)}
      paperId={paper.id}
      exercises={exercises}
    >
      <Text variant="small" colour="soft">
        {t('papers.howTo')}
      </Text>
      <BookletNote paper={paper} />
      {recordingId !== undefined && (
        <Button
          testID="to-recording"
          look="plain"
          icon="headset-outline"
          label={t('papers.toRecording')}
          onPress={() => navigation.navigate('Recording', { recordingId, source: 'exam' })}
        />
      )}
    </SheetPage>
  );
}
