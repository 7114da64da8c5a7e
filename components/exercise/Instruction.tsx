import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';
import type { ExerciseForm } from '@/types/content';

export function Instruction({ form }: { form: ExerciseForm }): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  return (
    <View style={tw`self-start rounded-2xl rounded-tl bg-quiet px-3 py-2`}>
      <Text variant="small" colour="quietInk">
        {t(`player.instructions.${form}`)}
      </Text>
    </View>
  );
}
