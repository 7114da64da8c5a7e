import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Pinned, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { scoreOf } from '@/domain/sheets/score';
import { BLANK_SHEET, markSheet, startAfresh, unmarkedOf } from '@/domain/sheets/sheet';
import { useProgress } from '@/hooks/useProgress';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { announce } from '@/services/announce';
import { askToConfirm } from '@/store/confirm-store';
import { commit, useProgressStore } from '@/store/progress-store';
import type { Exercise } from '@/types/content';

interface SheetActionProps {
  paperId: string;
  exercises: Exercise[];
  onDone: () => void;
}

/** It says which answers it will not mark, since their rows may be far off the screen. */
export function MarkButton({ paperId, exercises, onDone }: SheetActionProps): ReactElement | null {
  const { tw } = useTheme();
  const t = useText();
  const sheet = useProgress(({ sheets }) => sheets[paperId] ?? BLANK_SHEET);
  const [presses, setPresses] = useState(0);
  // It lingers after a press, or a double tap would land on whatever takes its place.
  const lingers = !useSteady(String(presses)) && presses > 0;
  const { ready, refused } = unmarkedOf(sheet, exercises);
  if (ready.length + refused.length === 0 && !lingers) return null;
  const labels = refused.map(({ place }) => place?.label).join(', ');

  const mark = (): void => {
    setPresses(presses + 1);
    commit(markSheet(paperId, exercises));
    const { results } = useProgressStore.getState().tables.sheets[paperId] ?? BLANK_SHEET;
    const { right, marked, undecided } = scoreOf(results, exercises);
    const score = marked > 0 && t('summary.score', { right, answered: marked });
    const toJudge = undecided > 0 && t('papers.toJudge', { undecided });
    announce([score, toJudge].filter(Boolean).join('. '));
    onDone();
  };

  return (
    <View style={tw`gap-2 px-5 pt-2 pb-3`}>
      <Pinned>
        {refused.length > 0 && (
          <Text variant="small" colour="wrongInk" testID="not-marked">
            {t('papers.notMarked', { labels })}
          </Text>
        )}
        <Button
          testID="mark-sheet"
          label={
            ready.length > 0 ? t('papers.markCount', { filled: ready.length }) : t('papers.mark')
          }
          disabled={ready.length === 0}
          onPress={mark}
        />
      </Pinned>
    </View>
  );
}

export function AfreshButton(props: SheetActionProps): ReactElement {
  const { paperId, exercises, onDone } = props;
  const { tw } = useTheme();
  const t = useText();
  const begun = useProgress(({ sheets }) =>
    exercises.some(({ id }) => sheets[paperId]?.drafts[id] || sheets[paperId]?.results[id]),
  );
  const wipe = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('papers.afreshTitle'),
      message: t('papers.afreshMessage'),
      confirmLabel: t('papers.afresh'),
      destructive: true,
    });
    if (!confirmed) return;
    commit(startAfresh(paperId, exercises));
    onDone();
  };
  // Its place is kept, so that the first answer does not rewrap the title and move the sheet.
  if (!begun) return <View style={tw`w-12`} />;
  return (
    <IconButton
      testID="start-afresh"
      icon="trash-outline"
      label={t('papers.afresh')}
      onPress={wipe}
    />
  );
}
