import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, Text, type IconName } from '@/components/ui';
import type { ExamPaper } from '@/content/exam-papers';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';

export function RulesCard({ exam }: { exam: ExamPaper }): ReactElement {
  const { paper, official, pages, recording } = exam;
  const { tw } = useTheme();
  const t = useText();
  const sections = [...new Set(pages.map(({ section }) => t(`exam.sections.${section}`)))];
  const rule = (icon: IconName, text: string): ReactElement => (
    <View style={tw`flex-row gap-3`}>
      <Icon name={icon} size={20} colour="accent" />
      <Text variant="small" style={tw`flex-1`}>
        {text}
      </Text>
    </View>
  );
  return (
    <Card testID="rules-card" style={tw`gap-3`}>
      <Text variant="section" role="heading" aria-level={2}>
        {t('exam.rules.title')}
      </Text>
      {rule('time-outline', t('exam.rules.time', { minutes: paper.timeLimitMin }))}
      {rule(
        'arrow-forward',
        t('exam.rules.onePass', { sections: sections.join(', ').toLowerCase() }),
      )}
      {recording && rule('headset-outline', t('exam.rules.plays'))}
      {rule('eye-off-outline', t('exam.rules.noVerdicts'))}
      {rule('create-outline', t(official ? 'exam.rules.unscored' : 'exam.rules.essayUnscored'))}
    </Card>
  );
}
