import { StyleSheet } from 'react-native';
import { create, type Style, type TailwindFn } from 'twrnc';
import { PALETTES, type Palette } from '@/constants/palette';

export type Scheme = keyof typeof PALETTES;

type Tw = ((...template: Parameters<TailwindFn>) => Style) & Pick<TailwindFn, 'style'>;

export interface Theme {
  scheme: Scheme;
  colours: Palette;
  tw: Tw;
}

const registered = new WeakSet<Style>();

/** In a browser, a registered style is compiled once, and any other at every render. */
function register(style: Style): Style {
  if (!registered.has(style)) registered.add(StyleSheet.create({ style }).style);
  return style;
}

function twFor(colours: Palette): Tw {
  const tw = create({ theme: { colors: colours } });
  const style: Tw['style'] = (...classes) => register(tw.style(...classes));
  return Object.assign((...template: Parameters<TailwindFn>) => register(tw(...template)), {
    style,
  });
}

const themes: Partial<Record<Scheme, Theme>> = {};

/** One twrnc instance for each scheme, so no class needs a `dark:` twin. */
export function themeFor(scheme: Scheme): Theme {
  const colours = PALETTES[scheme];
  return (themes[scheme] ??= { scheme, colours, tw: twFor(colours) });
}
