import { Platform, StyleSheet } from 'react-native';
import type { Style, TailwindFn } from 'twrnc';
// The package's index would also build a default instance, which takes as long as building ours.
import { create } from 'twrnc/create';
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
  const tw = create(
    { theme: { colors: colours } },
    Platform.OS,
    Platform.constants?.reactNativeVersion,
  );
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
