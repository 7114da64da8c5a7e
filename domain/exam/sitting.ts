import { addMinutes } from 'date-fns/addMinutes';
import type { Exercise, Paper } from '@/types/content';
import { inOrder, type Rule } from '../change';
import { MAX_ANSWER_LENGTH } from '../matching/match';
import { SECTIONS, type ExamSession, type Section, type Sitting } from '../rows/exam-session';
import { secondsLeft } from './clock';
import { changeSitting, runningExam } from './running';
import { sectionOfTask } from './pages';

export const MAX_PLAYS = 2;

export const abandonExam: Rule = ({ exams }) => {
  const exam = runningExam(exams);
  return exam ? { rows: { exams: { [exam.id]: { ...exam.session, state: 'abandoned' } } } } : {};
};

/** Does nothing while another exam is running. */
export function startExam(
  id: string,
  paper: Pick<Paper, 'id' | 'timeLimitMin'>,
  section: Section,
): Rule {
  return ({ exams }, now) => {
    if (runningExam(exams)) return {};
    const startedAt = now.getTime();
    const times = { seenAt: startedAt, endsAt: addMinutes(now, paper.timeLimitMin).getTime() };
    const sitting = { ...times, section, page: 0, answers: {}, essay: '', plays: 0 };
    const session: ExamSession = { paperId: paper.id, state: 'inProgress', startedAt, sitting };
    return { rows: { exams: { [id]: session } } };
  };
}

export function startExamInstead(...start: Parameters<typeof startExam>): Rule {
  return inOrder(abandonExam, startExam(...start));
}

/** Only the open section can be worked on, and only while there is time. */
function workOn(section: Section, change: (sitting: Sitting) => Partial<Sitting> | false): Rule {
  return changeSitting(
    (sitting, now) =>
      sitting.section === section && secondsLeft(sitting, now) > 0 && change(sitting),
  );
}

export function writeAnswer(
  { id, taskType }: Pick<Exercise, 'id' | 'taskType'>,
  answer: string,
): Rule {
  return workOn(sectionOfTask(taskType), ({ answers }) => ({
    answers: { ...answers, [id]: answer.slice(0, MAX_ANSWER_LENGTH) },
  }));
}

export function writeEssay(essay: string): Rule {
  return workOn('writing', () => ({ essay }));
}

export function turnTo(section: Section, page: number): Rule {
  return workOn(section, () => ({ page }));
}

export function closeSection(section: Section, next: Section): Rule {
  const isLater = SECTIONS.indexOf(next) > SECTIONS.indexOf(section);
  return workOn(section, () => isLater && { section: next, page: 0 });
}

/** Sound has been heard. Resuming a run that has not ended is not another play. */
export const beginPlay: Rule = workOn(
  'listening',
  ({ plays, playedToSec }) =>
    playedToSec === undefined && plays < MAX_PLAYS && { plays: plays + 1, playedToSec: 0 },
);

/** A run only goes forward. */
export function notePlayPosition(positionSec: number): Rule {
  return workOn(
    'listening',
    ({ playedToSec = Infinity }) => positionSec > playedToSec && { playedToSec: positionSec },
  );
}

export const endPlay: Rule = workOn('listening', () => ({ playedToSec: undefined }));
