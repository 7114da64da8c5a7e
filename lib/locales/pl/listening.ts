import type { listening as english } from '../en/listening';
import type { InPolish } from '../types';

export const listening: InPolish<typeof english> = {};
