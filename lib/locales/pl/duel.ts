import type { duel as english } from '../en/duel';
import type { InPolish } from '../types';

export const duel: InPolish<typeof english> = {};
