import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, Pill, SectionTitle, Square, Text } from '@/components/ui';
import { findEntry } from '@/content/entries';
import { mockPapers } from '@/content/exam-papers';
import { papers } from '@/content/papers';
import type { Tables } from '@/domain/rows/tables';
import { useText } from '@/hooks/useText';
import type { MockPaper, Paper } from '@/types/content';
import { examName } from './exam-name';

export function PaperList({ exams }: { exams: Tables['exams'] }): ReactElement {
  const t = useText();
  const navigation = useNavigation();

  const rowOf = (paper: MockPaper | Paper): ReactElement => {
    const ids = paper.tasks.flatMap((task) => task.exerciseIds);
    const isMock = 'number' in paper;
    const scores = Object.values(exams).flatMap(({ paperId, scorePct }) =>
      paperId === paper.id && scorePct !== undefined ? [scorePct] : [],
    );
    const pills = [
      ids.some((id) => findEntry(id)?.needsBooklet) && (
        <Pill key="booklet" tone="hint" label={t('exam.needsBooklet')} />
      ),
      !isMock && !paper.recordingId && <Pill key="recording" label={t('exam.noRecording')} />,
      scores.length > 0 && (
        <Pill key="best" tone="info" label={t('exam.best', { percent: Math.max(...scores) })} />
      ),
    ].filter(Boolean);
    return (
      <ListRow
        key={paper.id}
        testID={`exam-paper-${paper.id}`}
        leading={<Square gradient="exam" icon={isMock ? 'timer-outline' : 'school-outline'} />}
        title={examName(t, paper.id)}
        caption={`${t('common.items', { count: ids.length })} · ${paper.timeLimitMin} min`}
        onPress={() => navigation.navigate('ExamRules', { paperId: paper.id })}
      >
        {pills.length > 0 && pills}
      </ListRow>
    );
  };

  return (
    <>
      <SectionTitle title={t('exam.mocks')} />
      <Text variant="small" colour="soft">
        {t('exam.mocksNote')}
      </Text>
      {mockPapers.map(rowOf)}
      <SectionTitle title={t('common.sections.papers')} />
      {[...papers].reverse().map(rowOf)}
    </>
  );
}
