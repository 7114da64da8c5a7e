import type { Rule } from '../change';
import type { ExamSession, Sitting } from '../rows/exam-session';
import type { Tables } from '../rows/tables';
import { timesAt } from './clock';

export interface RunningExam {
  id: string;
  session: ExamSession;
  sitting: Sitting;
}

export function runningExam(exams: Tables['exams']): RunningExam | undefined {
  const [id, session] = Object.entries(exams).find(([, row]) => row.state === 'inProgress') ?? [];
  return id !== undefined && session?.sitting
    ? { id, session, sitting: session.sitting }
    : undefined;
}

/** Changes the running exam, and notes the time as it does. Where `change` gives false, nothing happens. */
export function changeSitting(
  change: (sitting: Sitting, now: Date) => Partial<Sitting> | false,
): Rule {
  return ({ exams }, now) => {
    const exam = runningExam(exams);
    const changed = exam && change(exam.sitting, now);
    if (!exam || !changed) return {};
    const sitting = { ...exam.sitting, ...changed, ...timesAt(exam.sitting, now) };
    return { rows: { exams: { [exam.id]: { ...exam.session, sitting } } } };
  };
}

const NOTE_TIME_EVERY_MS = 15_000;

/** Notes the time now and then, and at once if the clock has gone back. */
export const keepTime: Rule = changeSitting(({ seenAt }, now) => {
  const passed = now.getTime() - seenAt;
  return (passed < 0 || passed >= NOTE_TIME_EVERY_MS) && {};
});
