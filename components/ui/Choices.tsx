import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Tap } from './Tap';
import { Text } from './Text';

interface ChoicesProps<Value> {
  label: string;
  choices: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, in place of pills that share the width and wrap. */
  scrolls?: boolean;
  testID?: string;
}

/** A row of pills of which exactly one is chosen. */
export function Choices<Value>(props: ChoicesProps<Value>): ReactElement {
  const { label, choices, value, onChange, scrolls, testID } = props;
  const { tw } = useTheme();
  const pills = choices.map((choice) => {
    const chosen = choice.value === value;
    const look = chosen ? 'border-action bg-action' : 'border-outline bg-card';
    return (
      <Tap
        key={choice.label}
        role="radio"
        aria-checked={chosen}
        onPress={() => onChange(choice.value)}
        style={tw.style('justify-center py-1', !scrolls && 'grow')}
      >
        <View
          style={tw.style(`min-h-10 items-center justify-center rounded-full border px-3 ${look}`)}
        >
          <Text variant="smallBold" colour={chosen ? 'onAction' : 'ink'}>
            {choice.label}
          </Text>
        </View>
      </Tap>
    );
  });
  return (
    <View role="radiogroup" aria-label={label} testID={testID}>
      {scrolls ? (
        <ScrollView horizontal contentContainerStyle={tw`gap-2`}>
          {pills}
        </ScrollView>
      ) : (
        <View style={tw`flex-row flex-wrap gap-x-2`}>{pills}</View>
      )}
    </View>
  );
}
