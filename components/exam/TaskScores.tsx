import type { ReactElement } from 'react';
import { View } from 'react-native';
import { GOOD_SHARE } from '@/components/summary/ScoreGauge';
import { Bar, Card, Row, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { scoresByTask } from '@/domain/exam/score';
import type { MarkedItem } from '@/domain/rows/exam-session';
import { useText } from '@/hooks/useText';
import { taskName } from '@/lib/labels';

export function TaskScores({ items }: { items: MarkedItem[] }): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  return (
    <Card style={tw`gap-3`}>
      {scoresByTask(items).map(({ task, right, scored }) => (
        <View key={task} testID={`task-score-${task}`} style={tw`gap-1`}>
          <Row style={tw`justify-between gap-y-0`}>
            <Text variant="small" style={tw`shrink`}>
              {task}. {taskName(t, task)}
            </Text>
            <Text variant="smallBold" colour={scored > 0 ? 'ink' : 'soft'}>
              {scored > 0 ? `${right}/${scored}` : t('exam.results.notScored')}
            </Text>
          </Row>
          {scored > 0 && (
            <Bar
              share={right / scored}
              label={t('common.task', { number: task })}
              colour={right / scored >= GOOD_SHARE ? 'action' : 'amber'}
            />
          )}
        </View>
      ))}
    </Card>
  );
}
