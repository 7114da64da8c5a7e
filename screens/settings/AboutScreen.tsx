import type { ReactElement } from 'react';
import { PaperList } from '@/components/settings/PaperList';
import { Section } from '@/components/settings/Section';
import { Version } from '@/components/settings/Version';
import { Header, Notice, Screen, Text } from '@/components/ui';
import { entries } from '@/content/entries';
import { useText } from '@/hooks/useText';

const FONT_LICENCES = [
  'Nunito © 2014 The Nunito Project Authors, SIL Open Font License 1.1',
  'DM Sans © 2014 The DM Sans Project Authors, SIL Open Font License 1.1',
  'Ionicons © Ionic, MIT License',
];

export function AboutScreen(): ReactElement {
  const t = useText();
  const count = entries.filter(({ source }) => source === 'original').length;
  return (
    <Screen testID="about" header={<Header title={t('settings.about.title')} />}>
      <Text>{t('settings.about.purpose')}</Text>
      <Notice
        tone="info"
        icon="information-circle-outline"
        message={t('settings.about.unofficial')}
      />
      <Section title={t('settings.about.contentTitle')}>
        <Text variant="small">{t('settings.about.content', { count })}</Text>
      </Section>
      <Section title={t('settings.about.privacyTitle')}>
        <Text variant="small">{t('settings.about.privacy')}</Text>
      </Section>
      <Section title={t('settings.about.papersTitle')}>
        <Text variant="small">{t('settings.about.papers')}</Text>
        <PaperList />
      </Section>
      <Section title={t('settings.about.creditsTitle')}>
        <Text variant="small">{t('settings.about.credits')}</Text>
      </Section>
      <Section title={t('settings.about.licencesTitle')}>
        {FONT_LICENCES.map((licence) => (
          <Text key={licence} variant="small" language="en">
            {licence}
          </Text>
        ))}
      </Section>
      <Version />
    </Screen>
  );
}
