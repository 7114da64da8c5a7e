import type { ReactElement } from 'react';
import { MistakeCard } from '@/components/mistakes/MistakeCard';
import { Button, Header, List, Message, Notice, Screen } from '@/components/ui';
import { findExercise } from '@/content/exercises';
import { useOpenMistakes } from '@/hooks/useOpenMistakes';
import { useOpenSet } from '@/hooks/useOpenSet';
import { useProgress } from '@/hooks/useProgress';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';
import type { ScreenProps } from '@/navigation/routes';

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>): ReactElement {
  const t = useText();
  const language = useLanguage();
  const openSet = useOpenSet();
  const mistakes = useProgress((tables) => tables.mistakes);
  const { due, waiting } = useOpenMistakes();
  const dueDateOf = ({ id }: { id: string }): string => mistakes[id]?.dueDate ?? '';
  const open = [
    ...due,
    ...[...waiting].sort(
      (a, b) => Number(dueDateOf(a) > dueDateOf(b)) - Number(dueDateOf(a) < dueDateOf(b)),
    ),
  ];
  const header = <Header title={t('common.sections.mistakes')} />;

  if (!open[0]) {
    return (
      <Screen testID="mistakes" header={header}>
        <Message
          icon="checkmark-done"
          tone="right"
          title={t('mistakes.empty')}
          message={t('mistakes.emptyHint')}
        >
          <Button
            look="plain"
            label={t('mistakes.toBank')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Bank' })}
          />
        </Message>
      </Screen>
    );
  }
  const note =
    due.length > 0
      ? t('mistakes.rule')
      : t('mistakes.noneDue', { date: formatDay(dueDateOf(open[0]), language) });
  return (
    <Screen
      fixed
      testID="mistakes"
      header={header}
      footer={
        due.length > 0 && (
          <Button
            label={t('mistakes.start', { count: due.length })}
            onPress={() => openSet({ kind: 'review' })}
          />
        )
      }
    >
      <List
        items={open}
        header={<Notice message={note} />}
        render={({ id }) => {
          const exercise = findExercise(id);
          return (
            exercise && mistakes[id] && <MistakeCard exercise={exercise} mistake={mistakes[id]} />
          );
        }}
      />
    </Screen>
  );
}
