import { memo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { Instruction } from '@/components/exercise/Instruction';
import { Pill, Row, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { SheetTask } from '@/domain/sheets/score';
import { judgeOnSheet, writeOnSheet } from '@/domain/sheets/sheet';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { taskName } from '@/lib/labels';
import { announce } from '@/services/announce';
import { commit } from '@/store/progress-store';
import { SheetItem, type SheetItemProps } from './SheetItem';
import { sharedOptions, TaskWording } from './TaskWording';

type StoredItemProps = Omit<SheetItemProps, 'answer' | 'result' | 'onAnswer' | 'onJudge'>;

/** Each row reads its own answer, so that a keystroke redraws one row of the sheet. */
function StoredItem({ paperId, ...item }: StoredItemProps & { paperId: string }): ReactElement {
  const t = useText();
  const { id } = item.exercise;
  return (
    <SheetItem
      {...item}
      answer={useProgress(({ sheets }) => sheets[paperId]?.drafts[id] ?? '')}
      result={useProgress(({ sheets }) => sheets[paperId]?.results[id])}
      onAnswer={(answer) => commit(writeOnSheet(paperId, id, answer))}
      onJudge={(meansSame) => {
        commit(judgeOnSheet(paperId, item.exercise, meansSame));
        announce(t(`player.verdicts.${meansSame ? 'right' : 'wrong'}`));
      }}
    />
  );
}

interface TaskBlockProps {
  paperId: string;
  task: SheetTask;
  bare: boolean;
}

export const TaskBlock = memo(function TaskBlock(props: TaskBlockProps): ReactElement | null {
  const { paperId, task, bare } = props;
  const { tw } = useTheme();
  const t = useText();
  const fields = useRef<({ focus: () => void; blur: () => void } | null)[]>([]);
  const [first] = task.exercises;
  if (!first) return null;
  const pages = first.place?.pages ?? [];

  const goOnFrom = (index: number): void => {
    const next = fields.current.slice(index + 1).find(Boolean);
    if (next) next.focus();
    else fields.current[index]?.blur();
  };

  return (
    <View testID={`sheet-task-${task.number}`} style={tw`gap-2 border-t border-outline pt-3`}>
      <Row style={tw`gap-y-0`}>
        <Text variant="section" role="heading" aria-level={2} style={tw`shrink grow`}>
          {t('common.task', { number: task.number })}
          {bare && (
            <Text variant="small" colour="soft">
              {` · ${taskName(t, task.number)}`}
            </Text>
          )}
        </Text>
        {first.source === 'original' && <Pill label={t('listening.original')} />}
        {pages.length > 0 && (
          <Pill label={t('papers.pages', { count: pages.length, pages: pages.join(', ') })} />
        )}
      </Row>
      {!bare && first.source === 'exam' && <Instruction form={first.form} />}
      {!bare && <TaskWording exercises={task.exercises} />}
      {task.exercises.map((exercise, index) => (
        <StoredItem
          key={exercise.id}
          paperId={paperId}
          exercise={exercise}
          bare={bare || sharedOptions(exercise) !== undefined}
          fieldRef={(field) => {
            fields.current[index] = field;
          }}
          onSubmit={() => goOnFrom(index)}
        />
      ))}
    </View>
  );
});
