import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { DuelResults } from '@/components/duel/DuelResults';
import { DuelSetup } from '@/components/duel/DuelSetup';
import { DuelTurn } from '@/components/duel/DuelTurn';
import { entries } from '@/content/entries';
import { findExercises } from '@/content/exercises';
import {
  dealQuestions,
  recordDuel,
  takeTurn,
  turnOf,
  type DuelPlay,
  type Nicknames,
} from '@/domain/duel/duel';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { commit } from '@/store/progress-store';

export function DuelScreen({ navigation }: ScreenProps<'Duel'>): ReactElement {
  const t = useText();
  const [duel, setDuel] = useState<DuelPlay>();
  const turn = duel && turnOf(duel);
  useLeaveGuard(
    turn && {
      title: t('duel.leave.title'),
      message: t('duel.leave.message'),
      confirmLabel: t('duel.leave.confirm'),
      cancelLabel: t('duel.leave.cancel'),
      destructive: true,
    },
  );

  const start = (nicknames: Nicknames, rounds: number): void => {
    const id = randomUUID();
    const questions = findExercises(dealQuestions(entries, rounds, id));
    setDuel({ id, nicknames, questions, answers: { A: [], B: [] } });
  };

  if (!duel) return <DuelSetup onStart={start} />;
  const { nicknames, questions } = duel;
  if (!turn) {
    return (
      <DuelResults
        duel={duel}
        onRematch={() => start(nicknames, questions.length)}
        onDone={navigation.goBack}
      />
    );
  }
  return (
    <DuelTurn
      key={`${turn.round}${turn.player}`}
      turn={turn}
      nickname={nicknames[turn.player]}
      rounds={questions.length}
      onAnswer={(answer) => {
        const next = takeTurn(duel, turn, answer);
        setDuel(next);
        commit(recordDuel(next));
      }}
    />
  );
}
