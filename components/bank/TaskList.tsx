import { useNavigation } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import {
  BelowFold,
  Button,
  ListRow,
  Notice,
  Scroller,
  SectionTitle,
  Square,
} from '@/components/ui';
import { entries } from '@/content/entries';
import { CLOSED_TASKS, entriesOfTask, OPEN_TASKS } from '@/domain/bank-filter';
import type { BankFilter } from '@/domain/rows/practice-set';
import { useText } from '@/hooks/useText';
import { Filters } from './Filters';
import { ScopeRow } from './ScopeRow';

const GROUPS = [
  { title: 'bank.openTasks', taskTypes: OPEN_TASKS },
  { title: 'bank.closedTasks', taskTypes: CLOSED_TASKS },
] as const;

export function TaskList(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<BankFilter>({});
  const groups = GROUPS.map(({ title, taskTypes }) => ({
    title,
    tasks: taskTypes
      .map((taskType) => ({ taskType, pool: entriesOfTask(entries, taskType, filter) }))
      .filter(({ pool }) => pool.length > 0),
  })).filter(({ tasks }) => tasks.length > 0);
  const [first, ...rest] = groups.map(({ title, tasks }) => (
    <Fragment key={title}>
      <SectionTitle title={t(title)} />
      {tasks.map(({ taskType, pool }) => (
        <ScopeRow
          key={taskType}
          testID={`task-${taskType}`}
          scope={{ kind: 'task', taskType, filter }}
          pool={pool}
          leading={<Square gradient="tasks" text={String(taskType)} />}
        />
      ))}
    </Fragment>
  ));
  return (
    <Scroller>
      <Filters filter={filter} onChange={setFilter} />
      {groups.length === 0 && (
        <Notice message={t('bank.nothingMatches')}>
          <Button look="outlined" label={t('bank.clearFilters')} onPress={() => setFilter({})} />
        </Notice>
      )}
      {first}
      <BelowFold>
        {rest}
        <SectionTitle title={t('bank.wholePapers')} />
        <ListRow
          testID="official-papers"
          title={t('common.sections.papers')}
          caption={t('bank.papersCaption')}
          leading={<Square gradient="exam" icon="document-text-outline" />}
          onPress={() => navigation.navigate('Papers')}
        />
      </BelowFold>
    </Scroller>
  );
}
