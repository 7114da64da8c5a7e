import { useLayoutEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { CARD, Pill, Row, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { useText } from '@/hooks/useText';
import type { Flashcard } from '@/types/content';

interface FlipCardProps {
  card: Flashcard;
  /** Absent for a new card. */
  box?: number;
  flipped: boolean;
  onFlip: () => void;
}

const TURN = { toValue: 1, duration: 180, useNativeDriver: Platform.OS !== 'web' };

export function FlipCard({ card, box, flipped, onFlip }: FlipCardProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const reducedMotion = useReducedMotion();
  const [scaleX] = useState(() => new Animated.Value(1));
  useLayoutEffect(() => {
    if (!flipped || reducedMotion) return;
    scaleX.setValue(0);
    Animated.timing(scaleX, TURN).start();
  }, [flipped, reducedMotion, scaleX]);

  const face = tw.style(`${CARD} grow gap-3 rounded-3xl p-5`);
  const term = (
    <Text
      variant={flipped ? 'header' : 'figure'}
      colour={flipped ? 'soft' : 'ink'}
      language="en"
      testID="card-term"
      // A long word at twice this size would be wider than a small phone.
      maxFontSizeMultiplier={flipped ? undefined : 1.2}
      style={tw`text-center`}
    >
      {card.term}
    </Text>
  );
  const boxPill = (
    <Row>
      <Pill testID="card-box" label={box ? t('flashcards.box', { box }) : t('flashcards.new')} />
    </Row>
  );
  return (
    <Animated.View style={[tw`grow`, { transform: [{ scaleX }] }]}>
      {flipped ? (
        <View testID="card-back" style={face}>
          {boxPill}
          <View style={tw`grow justify-center gap-3 pb-8`}>
            {term}
            <Text variant="title" colour="accent" language="pl" style={tw`text-center`}>
              {card.translation}
            </Text>
            <Text language="en" style={tw`border-t border-outline pt-3 text-center`}>
              {card.example}
            </Text>
          </View>
        </View>
      ) : (
        <Tap testID="card-front" style={face} onPress={onFlip}>
          {boxPill}
          <View style={tw`grow justify-center`}>{term}</View>
          <Text variant="small" colour="soft" style={tw`text-center`}>
            {t('flashcards.tapToFlip')}
          </Text>
        </Tap>
      )}
    </Animated.View>
  );
}
