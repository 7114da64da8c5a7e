import type { ReactElement } from 'react';
import { Text, Tint } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { Player } from '@/domain/duel/duel';
import { charactersOf } from '@/domain/duel/nickname';

const GRADIENT_OF = { A: 'exam', B: 'writing' } as const;

interface PlayerDiscProps {
  player: Player;
  nickname: string;
  large?: boolean;
}

/** Decorative: the nickname always stands beside it. */
export function PlayerDisc({ player, nickname, large }: PlayerDiscProps): ReactElement {
  const { tw } = useTheme();
  const size = large ? 'min-h-28 min-w-28' : 'min-h-12 min-w-12';
  return (
    <Tint
      aria-hidden
      gradient={GRADIENT_OF[player]}
      style={tw.style(`${size} items-center justify-center self-center rounded-full`)}
    >
      <Text variant={large ? 'score' : 'header'} colour="onPastel" maxFontSizeMultiplier={1.3}>
        {charactersOf(nickname)[0]?.toUpperCase()}
      </Text>
    </Tint>
  );
}
