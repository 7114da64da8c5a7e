import type { Exercise } from '@/types/content';
import { recordAttempt } from '../answering';
import { inOrder, type Rule } from '../change';
import { mark, obstacleTo } from '../marking';
import type { ExamSession, MarkedItem, Sitting } from '../rows/exam-session';
import { earnXp } from '../xp';
import { secondsLeft } from './clock';
import { runningExam } from './running';
import { hasPerfectSection, percentOf, scoreOf } from './score';
import { sectionOfTask } from './pages';

export function isBlank(exercise: Exercise, answers: Sitting['answers']): boolean {
  return obstacleTo(exercise, answers[exercise.id] ?? '') === 'blank';
}

function markOf(exercise: Exercise, { answers, plays }: Sitting): MarkedItem['mark'] {
  if (sectionOfTask(exercise.taskType) === 'listening' && plays === 0) return 'unheard';
  if (exercise.kind === 'typed' && exercise.byMeaning) return 'byMeaning';
  if (isBlank(exercise, answers)) return 'blank';
  return mark(exercise, answers[exercise.id] ?? '') === 'right' ? 'right' : 'wrong';
}

/** Marks the paper's exercises and counts the result, once: an exam that has ended is left alone. */
export function submitExam(id: string, exercises: Exercise[]): Rule {
  return (tables, now) => {
    const exam = runningExam(tables.exams);
    if (exam?.id !== id) return {};
    const { session, sitting } = exam;
    const items: MarkedItem[] = [];
    const attempts: Rule[] = [];
    for (const exercise of exercises) {
      const answer = sitting.answers[exercise.id] ?? '';
      const given = markOf(exercise, sitting);
      items.push({ id: exercise.id, task: exercise.taskType, answer, mark: given });
      if (given === 'right' || given === 'wrong') {
        attempts.push(
          recordAttempt(exercise, { answer, correct: given === 'right', mode: 'exam' }),
        );
      }
    }
    const scorePct = percentOf(scoreOf(items));
    const timedOut = secondsLeft(sitting, now) === 0;
    const finished: ExamSession = {
      paperId: session.paperId,
      state: 'finished',
      startedAt: session.startedAt,
      finishedAt: Math.min(now.getTime(), sitting.endsAt),
      scorePct,
      perfectSection: hasPerfectSection(items),
      report: { items, essay: sitting.essay, timedOut },
      unread: timedOut,
    };
    const finish: Rule = () => ({ rows: { exams: { [id]: finished } } });
    // The XP comes last, because the badges are checked with it.
    return inOrder(...attempts, finish, earnXp(scorePct, 'exam'))(tables, now);
  };
}

export function markRead(id: string): Rule {
  return ({ exams }) => {
    const session = exams[id];
    return session?.unread ? { rows: { exams: { [id]: { ...session, unread: false } } } } : {};
  };
}
