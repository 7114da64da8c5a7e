import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Choices } from '@/components/ui';
import { papers } from '@/content/papers';
import type { BankFilter } from '@/domain/rows/practice-set';
import { useText } from '@/hooks/useText';

const FIRST_EXAM_YEAR = 2017;
const SESSIONS = ['main', 'additional', 'trial'] as const;

const lastYear = Math.max(...papers.map((paper) => paper.year));
const YEARS = Array.from({ length: lastYear - FIRST_EXAM_YEAR + 1 }, (_, back) => lastYear - back);

interface FiltersProps {
  filter: BankFilter;
  onChange: (filter: BankFilter) => void;
}

export function Filters({ filter, onChange }: FiltersProps): ReactElement {
  const t = useText();
  return (
    <View>
      <Choices<BankFilter['source']>
        testID="filter-source"
        label={t('bank.filters.source')}
        value={filter.source}
        choices={[
          { value: undefined, label: t('bank.filters.all') },
          { value: 'original', label: t('bank.filters.original') },
          { value: 'exam', label: t('bank.filters.exam') },
        ]}
        // An original item has no year or session, so keeping them would leave nothing.
        onChange={(source) => onChange(source === 'original' ? { source } : { ...filter, source })}
      />
      {filter.source !== 'original' && (
        <>
          <Choices
            scrolls
            testID="filter-year"
            label={t('bank.filters.year')}
            value={filter.year}
            choices={[
              { value: undefined, label: t('bank.filters.anyYear') },
              ...YEARS.map((value) => ({ value, label: String(value) })),
            ]}
            onChange={(year) => onChange({ ...filter, year })}
          />
          <Choices
            scrolls
            testID="filter-session"
            label={t('bank.filters.session')}
            value={filter.session}
            choices={[
              { value: undefined, label: t('bank.filters.anySession') },
              ...SESSIONS.map((value) => ({ value, label: t(`common.sessions.${value}`) })),
            ]}
            onChange={(session) => onChange({ ...filter, session })}
          />
        </>
      )}
    </View>
  );
}
