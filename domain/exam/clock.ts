import type { Sitting } from '../rows/exam-session';

type Times = Pick<Sitting, 'endsAt' | 'seenAt'>;

/** Time that has been seen to pass is never given back, wherever the clock now stands. */
export function secondsLeft({ endsAt, seenAt }: Times, now: Date): number {
  return Math.max(0, Math.ceil((endsAt - Math.max(seenAt, now.getTime())) / 1000));
}

/** If the clock was set back, the end moves back as far, so the countdown runs on from where it was. */
export function timesAt({ endsAt, seenAt }: Times, now: Date): Times {
  const setBackBy = Math.max(0, seenAt - now.getTime());
  return { endsAt: endsAt - setBackBy, seenAt: now.getTime() };
}

/** Such as "1:05:09". */
export function countdown(seconds: number): string {
  const twoDigits = (part: number): string => String(Math.floor(part) % 60).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${twoDigits(seconds / 60)}:${twoDigits(seconds)}`;
}
