import type { progress as english } from '../en/progress';
import type { InPolish } from '../types';

export const progress: InPolish<typeof english> = {};
