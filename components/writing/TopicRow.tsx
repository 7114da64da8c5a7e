import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ListRow, Pill, Square } from '@/components/ui';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import type { WritingTopic } from '@/types/content';

export function TopicRow({ topic: { id, title, year } }: { topic: WritingTopic }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const draft = useProgress((tables) => tables.essayDrafts[id]);
  return (
    <ListRow
      testID={id}
      title={title}
      titleLanguage="pl"
      caption={year === undefined ? t('writing.original') : t('writing.examYear', { year })}
      leading={<Square gradient="writing" icon={year ? 'school-outline' : 'create-outline'} />}
      onPress={() => navigation.navigate('Essay', { topicId: id })}
    >
      {draft && <Pill tone="info" label={t('writing.draft')} />}
    </ListRow>
  );
}
