import { AppState } from 'react-native';
import { create } from 'zustand';
import { secondsLeft } from '@/domain/exam/clock';
import { keepTime, runningExam } from '@/domain/exam/running';
import { now } from '@/services/clock';
import { commit, useProgressStore } from './progress-store';

/** Looking more than once a second keeps a late timer from making the countdown skip. */
const LOOK_EVERY_MS = 500;

export const useExamClock = create<{ secondsLeft?: number }>(() => ({}));

/** Counts the running exam down, and calls `onTimeUp` for as long as it is overdue. Returns how to stop. */
export function watchExamClock(onTimeUp: () => void): () => void {
  const look = (): void => {
    commit(keepTime);
    const exam = runningExam(useProgressStore.getState().tables.exams);
    const left = exam && secondsLeft(exam.sitting, now());
    useExamClock.setState({ secondsLeft: left });
    if (left === 0) onTimeUp();
  };
  look();
  const timer = setInterval(look, LOOK_EVERY_MS);
  const subscription = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    subscription.remove();
    useExamClock.setState({ secondsLeft: undefined });
  };
}
