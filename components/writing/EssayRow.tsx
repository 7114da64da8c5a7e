import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CARD, Pill, Row, Tap, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { ShelfEntry } from '@/domain/writing/shelf';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';

const PREVIEW_LENGTH = 70;

/** Cut here, and not by lines, so that a screen reader does not read out the whole essay. */
function openingOf(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  if (line.length <= PREVIEW_LENGTH) return line;
  return `${line.slice(0, PREVIEW_LENGTH).replace(/ \S*$/, '')}…`;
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
      style={tw.style(`${CARD} gap-1 p-3`)}
      onPress={() => navigation.navigate('Essay', { topicId: topic.id, essayId: saved && id })}
    >
      <Text variant="bodyBold" language="pl">
        {topic.title}
      </Text>
      <Text variant="small" colour="soft" language="en">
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
