import type { Recording, RecordingCue } from '@/types/content';

/** Such as "8:07". */
export function clockTime(seconds: number): string {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** A jump stops a second short of the end, so that it never ends the recording by itself. */
export function withinRecording(positionSec: number, durationSec = Infinity): number {
  return Math.max(0, Math.min(positionSec, durationSec - 1));
}

/** The task being heard. The pause after a task still belongs to it. */
export function cueAt({ cues = [] }: Recording, positionSec: number): RecordingCue | undefined {
  return cues.filter((cue) => cue.startSec <= positionSec).pop();
}

/** The recording's own start, where the task's cue is not known. */
export function startOfTask({ cues = [] }: Recording, task: number | undefined): number {
  return cues.find((cue) => cue.task === task)?.startSec ?? 0;
}
