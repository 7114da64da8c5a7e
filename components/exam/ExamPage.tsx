import type { ReactElement } from 'react';
import { ExerciseView } from '@/components/exercise/ExerciseView';
import { Pill, Row, Scroller } from '@/components/ui';
import { EssayField } from '@/components/writing/EssayField';
import { TopicCard } from '@/components/writing/TopicCard';
import type { ExamPaper } from '@/content/exam-papers';
import { labelOf, type Page } from '@/domain/exam/pages';
import { writeAnswer, writeEssay } from '@/domain/exam/sitting';
import type { Sitting } from '@/domain/rows/exam-session';
import { useText } from '@/hooks/useText';
import { commit } from '@/store/progress-store';
import { ExamRecording } from './ExamRecording';
import { ExamSheet } from './ExamSheet';

interface ExamPageProps {
  exam: ExamPaper;
  page: Page;
  sitting: Sitting;
  /** Turns to another gap of the same text. */
  onActivate: (id: string) => void;
  onSubmit: () => void;
}

export function ExamPage(props: ExamPageProps): ReactElement | null {
  const { exam, page, sitting, onActivate, onSubmit } = props;
  const { topic, official, recording } = exam;
  const { answers, essay, plays, playedToSec } = sitting;
  const t = useText();

  if (page.kind === 'essay') {
    return topic ? (
      <Scroller>
        <TopicCard topic={topic} />
        <EssayField topic={topic} text={essay} onChange={(text) => commit(writeEssay(text))} />
      </Scroller>
    ) : null;
  }
  if (page.kind === 'sheet') {
    return (
      <Scroller key={page.exercises[0]?.id} testID="exam-sheet">
        {page.section === 'listening' && <ExamRecording {...{ recording, plays, playedToSec }} />}
        <ExamSheet paper={official} exercises={page.exercises} answers={answers} />
      </Scroller>
    );
  }
  const { active, exercises } = page;
  const label = labelOf(active, exam.exercises);
  return (
    <ExerciseView
      key={active.passageId ?? active.id}
      exercises={exercises}
      active={active}
      answers={{ drafts: answers, results: {} }}
      lead={
        <Row>
          {official ? (
            <Pill tone="info" label={t('player.official', { year: official.year, label })} />
          ) : (
            <Pill label={t('common.task', { number: label })} />
          )}
        </Row>
      }
      onActivate={onActivate}
      onAnswer={(_, answer) => commit(writeAnswer(active, answer))}
      onSubmit={onSubmit}
    />
  );
}
