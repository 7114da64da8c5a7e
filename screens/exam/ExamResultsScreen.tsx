import { useEffect, useState, type ReactElement } from 'react';
import { examName } from '@/components/exam/exam-name';
import { MissingPaper } from '@/components/exam/MissingPaper';
import { ReportEssay } from '@/components/exam/ReportEssay';
import { ReportItem } from '@/components/exam/ReportItem';
import { ReportSummary } from '@/components/exam/ReportSummary';
import { Header, List, Screen, Scroller, TabStrip } from '@/components/ui';
import { findExamPaper } from '@/content/exam-papers';
import { markRead } from '@/domain/exam/submit';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { commit } from '@/store/progress-store';

const TABS = ['score', 'answers', 'essay'] as const;

export function ExamResultsScreen({ route }: ScreenProps<'ExamResults'>): ReactElement {
  const { sessionId } = route.params;
  const t = useText();
  const [tab, setTab] = useState<(typeof TABS)[number]>('score');
  const session = useProgress((tables) => tables.exams[sessionId]);
  useEffect(() => () => commit(markRead(sessionId)), [sessionId]);
  if (!session?.report) return <MissingPaper />;
  const { paperId, scorePct = 0, report } = session;
  return (
    <Screen fixed finish testID="exam-results" header={<Header title={examName(t, paperId)} />}>
      <TabStrip
        tabs={TABS.map((value) => ({ value, label: t(`exam.results.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'answers' ? (
        <List items={report.items} render={(item) => <ReportItem item={item} />} />
      ) : (
        <Scroller key={tab}>
          {tab === 'score' ? (
            <ReportSummary scorePct={scorePct} report={report} />
          ) : (
            <ReportEssay topic={findExamPaper(paperId)?.topic} essay={report.essay} />
          )}
        </Scroller>
      )}
    </Screen>
  );
}
