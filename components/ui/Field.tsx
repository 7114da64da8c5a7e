import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/contexts/ThemeContext';
import { Text, TEXT_STYLES } from './Text';

// No line height, which on iOS sets a single line off centre.
const { fontFamily, fontSize } = TEXT_STYLES.body;
const { INPUT } = StyleSheet.create({ INPUT: { fontFamily, fontSize } });

export interface FieldProps extends TextInputProps {
  label: string;
  /** A live count, shown opposite the label. */
  counter?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function Field({ label, counter, error, style, ...rest }: FieldProps): ReactElement {
  const { tw, colours } = useTheme();
  const edge = error ? 'border-wrongEdge' : 'border-fieldEdge';
  return (
    <View style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap justify-between gap-x-2`}>
        <Text variant="captionBold" colour="soft">
          {label}
        </Text>
        {counter !== undefined && (
          <Text variant="captionBold" colour={error ? 'wrongInk' : 'soft'} testID="field-counter">
            {counter}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        placeholderTextColor={colours.soft}
        style={[
          tw.style(`min-h-12 rounded-xl border bg-field px-4 py-3 text-ink ${edge}`),
          INPUT,
          { outlineColor: colours.accent },
          style,
        ]}
        {...rest}
      />
      {error !== undefined && (
        <Text variant="small" colour="wrongInk" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}
