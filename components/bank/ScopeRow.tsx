import type { ReactElement, ReactNode } from 'react';
import { ListRow, Pill } from '@/components/ui';
import { completionOf } from '@/domain/bank-filter';
import type { SetScope } from '@/domain/rows/practice-set';
import { isBegun, setKey } from '@/domain/sets/play';
import { useOpenSet } from '@/hooks/useOpenSet';
import { useProgress } from '@/hooks/useProgress';
import { useLanguage, useText } from '@/hooks/useText';
import { scopeName } from '@/lib/labels';
import type { ExerciseEntry } from '@/types/content';
import { CompletionRing } from './CompletionRing';

interface ScopeRowProps {
  scope: SetScope;
  pool: ExerciseEntry[];
  leading?: ReactNode;
  /** In place of the item count. */
  caption?: string;
  testID: string;
}

/** A task type or a skill, with its completion. A tap starts or resumes its set. */
export function ScopeRow({ scope, pool, leading, caption, testID }: ScopeRowProps): ReactElement {
  const t = useText();
  const language = useLanguage();
  const openSet = useOpenSet();
  const { total, percent } = completionOf(
    pool,
    useProgress((tables) => tables.totals),
  );
  const set = useProgress((tables) => tables.sets[setKey(scope)]);
  const unfinished = set !== undefined && isBegun(set);
  const sheets = pool.filter((entry) => entry.needsBooklet).length;
  const count = t('common.items', { count: total });
  return (
    <ListRow
      testID={testID}
      title={scopeName(scope, language)}
      caption={
        caption ?? (sheets > 0 ? `${count} · ${t('bank.needBooklet', { count: sheets })}` : count)
      }
      leading={leading}
      trailing={<CompletionRing percent={percent} />}
      onPress={() => openSet(scope)}
    >
      {unfinished && <Pill tone="info" label={t('bank.unfinished')} />}
    </ListRow>
  );
}
