import type { Colour } from '@/constants/palette';

/** A pale fill, its edge, and the text that reads on it. */
export const TONES = {
  quiet: { fill: 'quiet', edge: 'quiet', ink: 'quietInk' },
  right: { fill: 'right', edge: 'rightEdge', ink: 'rightInk' },
  wrong: { fill: 'wrong', edge: 'wrongEdge', ink: 'wrongInk' },
  hint: { fill: 'hint', edge: 'hintEdge', ink: 'hintInk' },
  info: { fill: 'info', edge: 'infoEdge', ink: 'infoInk' },
} satisfies Record<string, Record<'fill' | 'edge' | 'ink', Colour>>;

export type Tone = keyof typeof TONES;
