import type { ReactElement } from 'react';
import {
  FlexWidget,
  SvgWidget,
  TextWidget,
  type HexColor,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { PALETTES, type Colour, type Palette } from '@/constants/palette';
import { localDateOf } from '@/domain/dates';
import { levelAt, totalXp } from '@/domain/level';
import type { Tables } from '@/domain/rows/tables';
import { streakOn } from '@/domain/streak';
import { DEVICE_LANGUAGE, TRANSLATORS } from '@/lib/i18n';
import { HOME_LINK } from '@/navigation/linking';
import { flameSvg } from './flame';

interface Words {
  headline?: string;
  caption: string;
  spoken: string;
}

function wordsFor(tables: Tables | undefined, now: Date): Words {
  const t = TRANSLATORS[tables?.settings.app?.language ?? DEVICE_LANGUAGE];
  if (!tables) return { caption: t('progress.widget.unread'), spoken: t('progress.widget.unread') };
  const days = t('common.days', { count: streakOn(tables.days, localDateOf(now)) });
  const level = t('common.level', { level: levelAt(totalXp(tables.days)).number });
  return { headline: days, caption: level, spoken: `${t('home.streak', { days })}. ${level}` };
}

function tile({ headline, caption, spoken }: Words, palette: Palette): ReactElement {
  const paint = (colour: Colour): HexColor => palette[colour] as HexColor;
  const line = (text: string, fontSize: number, colour: Colour): ReactElement => (
    <TextWidget
      text={text}
      // The launcher fixes the tile's size, so larger text would be cut off.
      allowFontScaling={false}
      style={{ fontFamily: 'Nunito_800ExtraBold', fontSize, color: paint(colour) }}
    />
  );
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: HOME_LINK }}
      accessibilityLabel={spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 6,
        borderRadius: 20,
        backgroundColor: paint('peach'),
      }}
    >
      <SvgWidget svg={flameSvg(palette)} style={{ width: 32, height: 32, marginRight: 6 }} />
      <FlexWidget>
        {headline !== undefined && line(headline, 20, 'ink')}
        {line(caption, 13, 'quietInk')}
      </FlexWidget>
    </FlexWidget>
  );
}

/** The streak is worked out for `now`, so it lapses with the app closed. Unread tables show no figures. */
export function drawWidget(tables: Tables | undefined, now: Date): WidgetRepresentation {
  const words = wordsFor(tables, now);
  return { light: tile(words, PALETTES.light), dark: tile(words, PALETTES.dark) };
}
