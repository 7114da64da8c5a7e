import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Notice } from '@/components/ui';
import { changeSettings, settingsOf } from '@/domain/settings';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { REMINDERS_AVAILABLE } from '@/services/reminder';
import { commit } from '@/store/progress-store';
import { switchReminder } from '@/store/settings-reminder';
import { Section } from './Section';
import { SwitchRow } from './SwitchRow';
import { TimeStepper } from './TimeStepper';

export function ReminderSection(): ReactElement {
  const t = useText();
  const { reminderOn, reminderTime, reminderProblem } = useProgress(settingsOf);
  return (
    <Section title={t('settings.reminder.section')}>
      <SwitchRow
        title={t('settings.reminder.title')}
        description={t('settings.reminder.description')}
        on={reminderOn}
        disabled={!REMINDERS_AVAILABLE}
        onChange={switchReminder}
      />
      {reminderOn && (
        <TimeStepper
          time={reminderTime}
          onChange={(time) => commit(changeSettings({ reminderTime: time }))}
        />
      )}
      {reminderProblem && (
        <Notice
          urgent
          tone="hint"
          icon="notifications-off-outline"
          message={t(`settings.reminder.${reminderProblem}`)}
        >
          {reminderProblem === 'denied' && (
            <Button
              look="plain"
              label={t('settings.reminder.openSettings')}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {!REMINDERS_AVAILABLE && (
        <Notice tone="info" icon="phone-portrait-outline" message={t('settings.reminder.web')} />
      )}
    </Section>
  );
}
