import type { ReactElement } from 'react';
import { PaperRow } from '@/components/papers/PaperRow';
import { Header, Screen, Text } from '@/components/ui';
import { papers } from '@/content/papers';
import { useText } from '@/hooks/useText';

/** Eight main papers, eight additional ones and six trials. */
const PAPERS_SET = { count: 22, untilYear: 2026 };

const newestFirst = [...papers].reverse();
const missing = PAPERS_SET.count - papers.filter(({ year }) => year <= PAPERS_SET.untilYear).length;

export function PapersScreen(): ReactElement {
  const t = useText();
  return (
    <Screen testID="papers" header={<Header title={t('common.sections.papers')} />}>
      <Text variant="small" colour="soft">
        {t('papers.intro')}
      </Text>
      {newestFirst.map((paper) => (
        <PaperRow key={paper.id} paper={paper} />
      ))}
      {missing > 0 && (
        <Text variant="small" colour="soft" testID="missing-papers">
          {t('papers.missing', { missing })}
        </Text>
      )}
    </Screen>
  );
}
