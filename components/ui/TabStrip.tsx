import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Tap } from './Tap';
import { Pinned, Text } from './Text';

interface TabStripProps<Value extends string> {
  tabs: { value: Value; label: string; spoken?: string; mark?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs that switch what is shown beneath them. */
export function TabStrip<Value extends string>(props: TabStripProps<Value>): ReactElement {
  const { tabs, value, onChange } = props;
  const { tw } = useTheme();
  const box =
    'flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-1 border-b-2';
  return (
    <View role="tablist" style={tw`flex-row px-5`}>
      {tabs.map((tab) => {
        const selected = tab.value === value;
        return (
          <Tap
            key={tab.value}
            role="tab"
            aria-selected={selected}
            aria-label={tab.spoken}
            onPress={() => onChange(tab.value)}
            style={tw.style(`${box} ${selected ? 'border-accent' : 'border-outline'}`)}
          >
            <Pinned>
              <Text variant="smallBold" colour={selected ? 'accent' : 'soft'}>
                {tab.label}
              </Text>
            </Pinned>
            {tab.mark}
          </Tap>
        );
      })}
    </View>
  );
}
