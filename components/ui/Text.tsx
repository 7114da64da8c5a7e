import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeProps,
  type TextStyle,
} from 'react-native';
import type { Colour } from '@/constants/palette';
import { useTheme } from '@/contexts/ThemeContext';
import { LOCALES } from '@/lib/i18n';
import type { Language } from '@/types/content';

const font = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const TEXT_STYLES = StyleSheet.create({
  score: font('Heading', 44, 56),
  figure: font('Heading', 30, 38),
  title: font('Heading', 24, 32),
  header: font('Heading', 20, 28),
  section: font('Heading', 16, 24),
  body: font('Body', 16, 24),
  bodyBold: font('BodyBold', 16, 24),
  small: font('Body', 14, 20),
  smallBold: font('BodyBold', 14, 20),
  caption: font('Body', 12, 16),
  captionBold: font('BodyBold', 12, 16),
  overline: { ...font('BodyBold', 12, 16), letterSpacing: 0.6, textTransform: 'uppercase' },
});

export interface TextProps extends NativeProps {
  variant?: keyof typeof TEXT_STYLES;
  colour?: Colour;
  /** Set on content whose language may differ from the interface's, for screen readers. */
  language?: Language;
}

const InsideText = createContext(false);
const InsidePinned = createContext(false);

const PINNED_GROWTH = 1.3;
/** Headings start large, and at twice their size one long word is wider than a phone. */
const HEADING_GROWTH: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  title: 1.5,
  header: 1.5,
};

/** Large text grows less in a bar that stays on screen, which leaves room to read and answer. */
export function Pinned({ children }: PropsWithChildren): ReactElement {
  return <InsidePinned value>{children}</InsidePinned>;
}

/** Nested in another Text, it inherits whatever it does not set. */
export function Text({ variant, colour, language, style, ...rest }: TextProps): ReactElement {
  const { tw } = useTheme();
  const nested = useContext(InsideText);
  const growth = useContext(InsidePinned) ? PINNED_GROWTH : variant && HEADING_GROWTH[variant];
  const own = [
    (variant || !nested) && TEXT_STYLES[variant ?? 'body'],
    (colour || !nested) && tw.style(`text-${colour ?? 'ink'}`),
    style,
  ];
  const spoken = language && { lang: language, accessibilityLanguage: LOCALES[language] };
  return (
    <InsideText value>
      <NativeText style={own} maxFontSizeMultiplier={growth} {...spoken} {...rest} />
    </InsideText>
  );
}
