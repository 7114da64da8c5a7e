import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CARD, Pill, Row, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { ShelfEntry } from '@/domain/writing/shelf';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';

const PREVIEW_WORDS = 12;

/** Cut by words, and not by lines, so that a screen reader does not read out the whole essay. */
function openingOf(text: string): string {
  const words = text.trim().split(/\s+/, PREVIEW_WORDS + 1);
  return words.slice(0, PREVIEW_WORDS).join(' ') + (words.length > PREVIEW_WORDS ? '…' : '');
}

export function EssayRow({ entry }: { entry: ShelfEntry }): ReactElement {
  const { id, topic, text, saved, hasDraft } = entry;
  const { tw } = useTheme();
  const t = useText();
  const language = useLanguage();
  const navigation = useNavigation();
  return (
    <Tap
      testID={saved ? 'essay-row' : 'draft-row'}
      style={tw`${CARD} gap-1 p-3`}
      onPress={() => navigation.navigate('Essay', { topicId: topic.id, essayId: saved && id })}
    >
      <Text variant="bodyBold" language="pl">
        {topic.title}
      </Text>
      <Text variant="small" colour="soft" language="en" numberOfLines={3}>
        {openingOf(text)}
      </Text>
      <Row>
        {saved && <Pill label={formatDay(saved.updatedAt, language)} />}
        {saved && <Pill label={t('common.words', { count: saved.wordCount })} />}
        {hasDraft && (
          <Pill tone="info" label={t(saved ? 'writing.unsavedEdits' : 'writing.draft')} />
        )}
      </Row>
    </Tap>
  );
}
