import { Fragment, memo, type ReactElement } from 'react';
import { BookletLink } from '@/components/exercise/BookletLink';
import type { GapFill } from '@/components/exercise/Gap';
import { GappedText } from '@/components/exercise/GappedText';
import { Instruction } from '@/components/exercise/Instruction';
import { SheetItem } from '@/components/papers/SheetItem';
import { Card, SectionTitle, Text } from '@/components/ui';
import { passageOf } from '@/content/exercises';
import { writeAnswer } from '@/domain/exam/sitting';
import type { Sitting } from '@/domain/rows/exam-session';
import { tasksOf } from '@/domain/sheets/score';
import { useText } from '@/hooks/useText';
import { commit } from '@/store/progress-store';
import type { Exercise, Paper } from '@/types/content';

/** A keystroke redraws its own row and no other. */
const SheetRow = memo(function SheetRow(props: { exercise: Exercise; answer: string }) {
  return <SheetItem {...props} onAnswer={(text) => commit(writeAnswer(props.exercise, text))} />;
});

interface ExamSheetProps {
  paper?: Paper;
  exercises: Exercise[];
  answers: Sitting['answers'];
}

/** What a task's rows refer to: its place in the booklet, and any gapped notes that the build has. */
function TaskIntro({ paper, exercises, answers }: ExamSheetProps): ReactElement | null {
  const t = useText();
  const [first] = exercises;
  if (!first) return null;
  const pages = first.place?.pages ?? [];
  const where = { version: paper?.version ?? '', pages: pages.join(', '), count: pages.length };
  const notes = passageOf(first);
  const fills = exercises.map(({ id, gap = 0 }): [number, GapFill] => [
    gap,
    { number: gap, words: answers[id]?.trim() ?? '', state: 'open' },
  ]);
  return (
    <>
      <SectionTitle title={t('common.task', { number: first.taskType })} />
      {pages.length > 0 && exercises.some(({ needsBooklet }) => needsBooklet) && (
        <Text variant="small" colour="soft">
          {t('exam.inBooklet', where)}
        </Text>
      )}
      <Instruction form={first.form} />
      {notes && (
        <Card>
          <GappedText
            language="en"
            text={[notes.title, notes.text].join('\n')}
            fills={Object.fromEntries(fills)}
          />
        </Card>
      )}
    </>
  );
}

/** Whole tasks on one page, each under its number. */
export function ExamSheet({ paper, exercises, answers }: ExamSheetProps): ReactElement {
  return (
    <>
      {tasksOf(exercises).map((task) => (
        <Fragment key={task.number}>
          <TaskIntro paper={paper} exercises={task.exercises} answers={answers} />
          {task.exercises.map((exercise) => (
            <SheetRow key={exercise.id} exercise={exercise} answer={answers[exercise.id] ?? ''} />
          ))}
        </Fragment>
      ))}
      {paper && exercises.some(({ needsBooklet }) => needsBooklet) && <BookletLink paper={paper} />}
    </>
  );
}
