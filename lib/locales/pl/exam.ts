import type { exam as english } from '../en/exam';
import type { InPolish } from '../types';

export const exam: InPolish<typeof english> = {};
