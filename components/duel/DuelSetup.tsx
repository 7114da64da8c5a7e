import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Choices, Field, Header, Notice, Screen, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { PLAYERS, ROUND_COUNTS, type Nicknames, type Player } from '@/domain/duel/duel';
import { charactersOf, MAX_NICKNAME, nicknameFault, nicknameFrom } from '@/domain/duel/nickname';
import { useText } from '@/hooks/useText';
import { NO_ASSISTANCE } from '../exercise/plain-keyboard';

/** Room for twelve of the longest emoji. The field's own limit counts code units, not characters. */
const MAX_TYPED = 200;

interface DuelSetupProps {
  onStart: (nicknames: Nicknames, rounds: number) => void;
}

export function DuelSetup({ onStart }: DuelSetupProps): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const [typed, setTyped] = useState<Nicknames>({ A: '', B: '' });
  const [rounds, setRounds] = useState(5);
  const [attempted, setAttempted] = useState(false);
  const faults = { A: nicknameFault(typed.A), B: nicknameFault(typed.B, typed.A) };

  const errorOf = (player: Player): string | undefined => {
    const fault = faults[player];
    if (!fault || (fault !== 'long' && !attempted)) return undefined;
    return t(`duel.faults.${fault}`, { limit: MAX_NICKNAME });
  };
  const start = (): void => {
    if (faults.A || faults.B) setAttempted(true);
    else onStart({ A: nicknameFrom(typed.A), B: nicknameFrom(typed.B) }, rounds);
  };

  return (
    <Screen
      testID="duel-setup"
      header={<Header title={t('common.sections.duel')} />}
      footer={<Button testID="duel-start" label={t('common.start')} onPress={start} />}
    >
      {PLAYERS.map((player) => (
        <Field
          key={player}
          {...NO_ASSISTANCE}
          autoCapitalize="words"
          testID={`nickname-${player}`}
          label={t(`duel.nickname.${player}`)}
          counter={`${charactersOf(typed[player]).length}/${MAX_NICKNAME}`}
          error={errorOf(player)}
          maxLength={MAX_TYPED}
          value={typed[player]}
          onChangeText={(text) => setTyped((before) => ({ ...before, [player]: text }))}
        />
      ))}
      <View>
        <Text variant="captionBold" colour="soft">
          {t('duel.rounds')}
        </Text>
        <Choices
          testID="duel-rounds"
          label={t('duel.rounds')}
          choices={ROUND_COUNTS.map((value) => ({ value, label: String(value) }))}
          value={rounds}
          onChange={setRounds}
        />
      </View>
      <Notice icon="people-outline" message={t('duel.rules')} />
      <Text variant="small" colour="soft" style={tw`px-1`}>
        {t('duel.privacy')}
      </Text>
    </Screen>
  );
}
