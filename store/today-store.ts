import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { localDateOf, type LocalDate } from '@/domain/dates';
import { now } from '@/services/clock';

/** Nothing announces a change of clock or time zone, so the date is also looked at this often. */
const LOOK_EVERY_MS = 30_000;

export const useToday = create<LocalDate>(() => localDateOf(now()));

/** Keeps the date current at midnight and on return to the foreground. Returns how to stop. */
export function watchToday(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const refresh = (): void => {
    clearTimeout(timer);
    const moment = now();
    useToday.setState(localDateOf(moment), true);
    const untilMidnight = addDays(startOfDay(moment), 1).getTime() - moment.getTime();
    timer = setTimeout(refresh, Math.min(untilMidnight, LOOK_EVERY_MS));
  };
  refresh();
  const subscription = AppState.addEventListener('change', refresh);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
