import type { ReactElement } from 'react';
import { Button, IconButton, Text } from '@/components/ui';
import { scoreOf } from '@/domain/sheets/score';
import { BLANK_SHEET, markSheet, startAfresh, unmarkedOf } from '@/domain/sheets/sheet';
import { useProgress } from '@/hooks/useProgress';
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
  const t = useText();
  const sheet = useProgress(({ sheets }) => sheets[paperId] ?? BLANK_SHEET);
  if (exercises.every(({ id }) => sheet.results[id])) return null;
  const { ready, refused } = unmarkedOf(sheet, exercises);
  const labels = refused.map(({ place }) => place?.label).join(', ');

  const mark = (): void => {
    commit(markSheet(paperId, exercises));
    const { results } = useProgressStore.getState().tables.sheets[paperId] ?? BLANK_SHEET;
    const { right, marked, undecided } = scoreOf(results, exercises);
    const score = marked > 0 && t('summary.score', { right, answered: marked });
    const toJudge = undecided > 0 && t('papers.toJudge', { undecided });
    announce([score, toJudge].filter(Boolean).join('. '));
    onDone();
  };

  return (
    <>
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
    </>
  );
}

export function AfreshButton(props: SheetActionProps): ReactElement | null {
  const { paperId, exercises, onDone } = props;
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
  if (!begun) return null;
  return (
    <IconButton
      testID="start-afresh"
      icon="trash-outline"
      label={t('papers.afresh')}
      onPress={wipe}
    />
  );
}
