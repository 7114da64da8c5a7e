import type { ReactElement } from 'react';
import { Card, Notice, Text } from '@/components/ui';
import { TopicCard } from '@/components/writing/TopicCard';
import { countEssayWords } from '@/domain/writing/word-count';
import { useText } from '@/hooks/useText';
import type { WritingTopic } from '@/types/content';

/** An essay has no key but its topic's three points, so it is shown beside them. */
export function ReportEssay({
  topic,
  essay,
}: {
  topic?: WritingTopic;
  essay: string;
}): ReactElement {
  const t = useText();
  return (
    <>
      <Notice message={t('exam.results.essayNote')} />
      {topic && <TopicCard topic={topic} />}
      <Card testID="report-essay">
        <Text variant="captionBold" colour="soft">
          {t('writing.fieldLabel')} · {t('common.words', { count: countEssayWords(essay) })}
        </Text>
        {essay.trim() === '' ? (
          <Text colour="soft">{t('exam.undone.essay')}</Text>
        ) : (
          <Text language="en" selectable>
            {essay}
          </Text>
        )}
      </Card>
    </>
  );
}
