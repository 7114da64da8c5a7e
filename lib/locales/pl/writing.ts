import type { writing as english } from '../en/writing';
import type { InPolish } from '../types';

export const writing: InPolish<typeof english> = {};
