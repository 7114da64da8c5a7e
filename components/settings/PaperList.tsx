import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { findEntry } from '@/content/entries';
import { papers } from '@/content/papers';
import { useText } from '@/hooks/useText';
import { paperName } from '@/lib/labels';

/** Each official paper of this build, and how much of its wording was imported. */
export function PaperList(): ReactElement[] {
  const t = useText();
  return papers.map((paper) => {
    const { id, version, tasks } = paper;
    const ids = tasks.flatMap((task) => task.exerciseIds);
    const part = ids.filter((item) => findEntry(item)?.needsBooklet === false).length;
    const items = t('common.items', { count: ids.length });
    return (
      <View key={id} testID={`about-${id}`}>
        <Text variant="smallBold">{paperName(t, paper)}</Text>
        <Text variant="small" colour="soft">
          {part > 0
            ? t('settings.about.wording', { version, part, whole: ids.length })
            : t('settings.about.keysOnly', { version, items })}
        </Text>
      </View>
    );
  });
}
