import { useState, type ReactElement } from 'react';
import { Button, Header, List, Notice, Screen, SectionTitle, Text } from '@/components/ui';
import { EssayRow } from '@/components/writing/EssayRow';
import { TopicRow } from '@/components/writing/TopicRow';
import { topics } from '@/content/topics';
import { useTheme } from '@/contexts/ThemeContext';
import { shelfOf, type ShelfEntry } from '@/domain/writing/shelf';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';

/** More than this would push the topics out of reach. */
const ESSAYS_AT_FIRST = 3;

const EXAM_TOPICS = topics.filter(({ source }) => source === 'exam').reverse();
const ORIGINAL_TOPICS = topics.filter(({ source }) => source === 'original');
const TOPIC_ITEMS = [...EXAM_TOPICS, ...ORIGINAL_TOPICS].map((topic) => ({
  id: `new:${topic.id}`,
  topic,
}));

export function WritingScreen(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const essays = useProgress((tables) => tables.essays);
  const essayDrafts = useProgress((tables) => tables.essayDrafts);
  const [showsAll, setShowsAll] = useState(false);
  const shelf = shelfOf({ essays, essayDrafts }, topics);
  const shown = showsAll ? shelf : shelf.slice(0, ESSAYS_AT_FIRST);

  const aboveExamTopics = (
    <>
      {shown.length < shelf.length && (
        <Button
          look="plain"
          testID="essays-all"
          label={t('writing.showAll', { count: shelf.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      <SectionTitle title={t('writing.examTopics')} />
      <Text variant="small" colour="soft" style={tw`-mt-2`}>
        {t('writing.examTopicsNote')}
      </Text>
    </>
  );
  return (
    <Screen fixed testID="writing" header={<Header title={t('common.sections.writing')} />}>
      <List<ShelfEntry | (typeof TOPIC_ITEMS)[number]>
        items={[...shown, ...TOPIC_ITEMS]}
        header={
          shelf.length > 0 ? (
            <SectionTitle title={t('writing.yourEssays')} />
          ) : (
            <Notice icon="create-outline" message={t('writing.empty')} />
          )
        }
        render={(item) =>
          'text' in item ? (
            <EssayRow entry={item} />
          ) : (
            <>
              {item.topic === EXAM_TOPICS[0] && aboveExamTopics}
              {item.topic === ORIGINAL_TOPICS[0] && (
                <SectionTitle title={t('writing.originalTopics')} />
              )}
              <TopicRow topic={item.topic} />
            </>
          )
        }
      />
    </Screen>
  );
}
