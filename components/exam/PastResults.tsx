import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GOOD_SHARE } from '@/components/summary/ScoreGauge';
import { List, ListRow, Message, Ring, Scroller, Text } from '@/components/ui';
import type { Tables } from '@/domain/rows/tables';
import { useLanguage, useText } from '@/hooks/useText';
import { formatDay } from '@/lib/format-date';
import { examName } from './exam-name';

export function PastResults({ exams }: { exams: Tables['exams'] }): ReactElement {
  const t = useText();
  const language = useLanguage();
  const navigation = useNavigation();
  const finished = Object.entries(exams)
    .flatMap(([id, session]) => (session.state === 'finished' ? [{ id, ...session }] : []))
    .sort((a, b) => b.startedAt - a.startedAt);
  if (finished.length === 0) {
    return (
      <Scroller>
        <Message
          icon="timer-outline"
          title={t('exam.noResults')}
          message={t('exam.noResultsHint')}
        />
      </Scroller>
    );
  }
  return (
    <List
      items={finished}
      render={({ id, paperId, startedAt, scorePct = 0 }) => (
        <ListRow
          testID="past-result"
          title={examName(t, paperId)}
          caption={formatDay(startedAt, language)}
          leading={
            <Ring
              share={scorePct / 100}
              label={`${scorePct}%`}
              colour={scorePct / 100 >= GOOD_SHARE ? 'action' : 'amber'}
            >
              <Text variant="captionBold" maxFontSizeMultiplier={1.2}>
                {scorePct}%
              </Text>
            </Ring>
          }
          onPress={() => navigation.navigate('ExamResults', { sessionId: id })}
        />
      )}
    />
  );
}
