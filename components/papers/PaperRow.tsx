import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CompletionRing } from '@/components/bank/CompletionRing';
import { ListRow, Pill } from '@/components/ui';
import { findEntry } from '@/content/entries';
import { completionOf } from '@/domain/bank-filter';
import { scoreOf } from '@/domain/sheets/score';
import { BLANK_SHEET } from '@/domain/sheets/sheet';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { paperName } from '@/lib/labels';
import type { Paper } from '@/types/content';

export function PaperRow({ paper }: { paper: Paper }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const items = paper.tasks
    .flatMap((task) => task.exerciseIds)
    .flatMap((id) => findEntry(id) ?? []);
  const totals = useProgress((tables) => tables.totals);
  const sheet = useProgress(({ sheets }) => sheets[paper.id] ?? BLANK_SHEET);
  const { total, percent } = completionOf(items, totals);
  const { right, marked, undecided } = scoreOf(sheet.results, items);
  const worded = items.filter((item) => !item.needsBooklet).length;
  const has = [
    t('papers.keys', { count: total }),
    worded > 0 ? t('papers.wording', { part: worded, whole: total }) : t('papers.noWording'),
    t(paper.recordingId ? 'papers.recording' : 'papers.noRecording'),
  ];
  const unfinished = undecided > 0 || items.some(({ id }) => sheet.drafts[id]);
  return (
    <ListRow
      testID={`paper-${paper.id}`}
      title={paperName(t, paper)}
      caption={has.join(' · ')}
      trailing={<CompletionRing percent={percent} />}
      onPress={() => navigation.navigate('PaperSheet', { paperId: paper.id })}
    >
      {(marked > 0 || unfinished) && (
        <>
          {marked > 0 && <Pill label={t('summary.score', { right, answered: marked })} />}
          {unfinished && <Pill tone="info" label={t('bank.unfinished')} />}
        </>
      )}
    </ListRow>
  );
}
