import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SkillList } from '@/components/bank/SkillList';
import { TaskList } from '@/components/bank/TaskList';
import { Screen, TabStrip, TabTitle } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { useText } from '@/hooks/useText';

export function BankScreen(): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  const [view, setView] = useState<'tasks' | 'skills'>('tasks');
  return (
    <Screen fixed testID="bank">
      <View style={tw`px-5 pt-2`}>
        <TabTitle title={t('common.sections.bank')} />
      </View>
      <TabStrip
        value={view}
        onChange={setView}
        tabs={[
          { value: 'tasks', label: t('bank.byTask') },
          { value: 'skills', label: t('bank.bySkill') },
        ]}
      />
      {view === 'tasks' ? <TaskList /> : <SkillList />}
    </Screen>
  );
}
