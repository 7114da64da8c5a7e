import type { settings as english } from '../en/settings';
import type { InPolish } from '../types';

export const settings: InPolish<typeof english> = {};
