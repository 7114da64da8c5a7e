import type { ReactElement } from 'react';
import { LanguageSection } from '@/components/settings/LanguageSection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { Version } from '@/components/settings/Version';
import { Button, Header, ListRow, Screen, Square } from '@/components/ui';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { askToConfirm } from '@/store/confirm-store';
import { resetEverything } from '@/store/settings-reset';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const t = useText();
  const reset = async (): Promise<void> => {
    const confirmed = await askToConfirm({
      title: t('settings.reset.title'),
      message: t('settings.reset.message'),
      confirmLabel: t('settings.reset.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    void resetEverything();
    navigation.popTo('Tabs', { screen: 'Home' });
  };
  return (
    <Screen testID="settings" header={<Header title={t('common.sections.settings')} />}>
      <ReminderSection />
      <LanguageSection />
      <ListRow
        testID="open-about"
        title={t('settings.about.title')}
        caption={t('settings.about.caption')}
        leading={<Square gradient="exam" icon="information-circle-outline" />}
        onPress={() => navigation.navigate('About')}
      />
      <Button
        look="plainDanger"
        testID="reset"
        label={t('settings.reset.button')}
        onPress={reset}
      />
      <Version />
    </Screen>
  );
}
