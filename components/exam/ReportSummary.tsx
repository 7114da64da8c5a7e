import type { ReactElement } from 'react';
import { ScoreGauge } from '@/components/summary/ScoreGauge';
import { Notice, SectionTitle } from '@/components/ui';
import { scoreOf } from '@/domain/exam/score';
import type { MarkedItem, Report } from '@/domain/rows/exam-session';
import { useText } from '@/hooks/useText';
import { TaskScores } from './TaskScores';

export function ReportSummary(props: { scorePct: number; report: Report }): ReactElement {
  const { scorePct, report } = props;
  const t = useText();
  const { right, scored } = scoreOf(report.items);
  const has = (wanted: MarkedItem['mark']): boolean =>
    report.items.some(({ mark }) => mark === wanted);
  const leftOut = [
    t('exam.results.leftOut.essay'),
    has('byMeaning') && t('exam.results.leftOut.byMeaning'),
    has('unheard') && t('exam.results.leftOut.unheard'),
  ];
  return (
    <>
      <ScoreGauge
        share={scorePct / 100}
        figure={`${scorePct}%`}
        label={t('exam.results.score', { percent: scorePct })}
        headline={t('summary.score', { right, answered: scored })}
        message={report.timedOut ? t('exam.results.timedOut') : undefined}
        xp={scorePct || undefined}
      />
      <Notice
        testID="left-out"
        icon="information-circle-outline"
        message={leftOut.filter(Boolean).join(' ')}
      />
      <SectionTitle title={t('exam.results.byTask')} />
      <TaskScores items={report.items} />
    </>
  );
}
