import { useState, type ReactElement } from 'react';
import { PaperList } from '@/components/exam/PaperList';
import { PastResults } from '@/components/exam/PastResults';
import { RunningHero } from '@/components/exam/RunningHero';
import { Header, Screen, Scroller, TabStrip } from '@/components/ui';
import { runningExam } from '@/domain/exam/running';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';

const TABS = ['papers', 'results'] as const;

export function ExamsScreen(): ReactElement {
  const t = useText();
  const [tab, setTab] = useState<(typeof TABS)[number]>('papers');
  const exams = useProgress((tables) => tables.exams);
  const running = runningExam(exams);
  return (
    <Screen fixed testID="exams" header={<Header title={t('common.sections.exam')} />}>
      <TabStrip
        tabs={TABS.map((value) => ({ value, label: t(`exam.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'results' ? (
        <PastResults exams={exams} />
      ) : (
        <Scroller>
          {running && <RunningHero paperId={running.session.paperId} />}
          <PaperList exams={exams} />
        </Scroller>
      )}
    </Screen>
  );
}
