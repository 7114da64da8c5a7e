import type { papers as english } from '../en/papers';
import type { InPolish } from '../types';

export const papers: InPolish<typeof english> = {};
