import type { ReactElement } from 'react';
import { Choices, Text } from '@/components/ui';
import { changeSettings, settingsOf } from '@/domain/settings';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { commit } from '@/store/progress-store';
import type { Language } from '@/types/content';
import { Section } from './Section';

export function LanguageSection(): ReactElement {
  const t = useText();
  const { language } = useProgress(settingsOf);
  return (
    <Section title={t('settings.language.section')}>
      <Choices<Language | undefined>
        testID="language"
        label={t('settings.language.section')}
        // Each language goes by its own name, so that it can be found from the other.
        choices={[
          { value: undefined, label: t('settings.language.device') },
          { value: 'pl', label: 'Polski' },
          { value: 'en', label: 'English' },
        ]}
        value={language}
        onChange={(chosen) => commit(changeSettings({ language: chosen }))}
      />
      <Text variant="small" colour="soft">
        {t('settings.language.note')}
      </Text>
    </Section>
  );
}
