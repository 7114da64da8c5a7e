import { create, type TailwindFn } from 'twrnc';
import { PALETTES, type Palette } from '@/constants/palette';

export type Scheme = keyof typeof PALETTES;

export interface Theme {
  scheme: Scheme;
  colours: Palette;
  tw: TailwindFn;
}

const themes: Partial<Record<Scheme, Theme>> = {};

/** One twrnc instance for each scheme, so no class needs a `dark:` twin. */
export function themeFor(scheme: Scheme): Theme {
  const colours = PALETTES[scheme];
  return (themes[scheme] ??= { scheme, colours, tw: create({ theme: { colors: colours } }) });
}
