import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';
import type { WritingTopic } from '@/types/content';

/** Set small, so that the essay's field shows beneath it on a small phone. */
export function TopicCard({ topic }: { topic: WritingTopic }): ReactElement {
  const { title, text, points, year, minWords, maxWords } = topic;
  const { tw } = useTheme();
  const t = useText();
  return (
    <Card testID="topic">
      <Text variant="captionBold" colour="soft" testID="topic-origin">
        {year === undefined ? t('writing.original') : t('writing.restated', { year })}
      </Text>
      <Text variant="section" language="pl" role="heading" aria-level={2} style={tw`-mt-1`}>
        {title}
      </Text>
      <Text variant="small" language="pl">
        {text}
      </Text>
      {points.map((point, index) => (
        <View key={point} style={tw`flex-row gap-2`}>
          <Text variant="smallBold" colour="accent" style={tw`min-w-4`}>
            {index + 1}.
          </Text>
          <Text variant="smallBold" language="pl" style={tw`flex-1`}>
            {point}
          </Text>
        </View>
      ))}
      <Text variant="small" colour="soft">
        {t('writing.instruction', { minWords, maxWords })}
      </Text>
    </Card>
  );
}
