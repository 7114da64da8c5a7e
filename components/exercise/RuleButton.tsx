import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Dialog, IconButton, SectionTitle, Text } from '@/components/ui';
import { findRuleCard } from '@/content/rules';
import { findSkill } from '@/content/skill-list';
import { useTheme } from '@/contexts/ThemeContext';
import { useLanguage, useText } from '@/hooks/useText';
import type { RuleCard } from '@/types/content';

function RuleText({ card: { rule, examples, trap } }: { card: RuleCard }): ReactElement {
  const { tw } = useTheme();
  const t = useText();
  return (
    <>
      <Text language="pl">{rule}</Text>
      <SectionTitle title={t('player.ruleExamples')} />
      {examples.map(({ en, pl }) => (
        <View key={en}>
          <Text variant="bodyBold" language="en">
            {en}
          </Text>
          <Text variant="small" colour="soft" language="pl">
            {pl}
          </Text>
        </View>
      ))}
      <Card tone="hint" style={tw`gap-1 p-3`}>
        <Text variant="overline" colour="hintInk">
          {t('player.ruleTrap')}
        </Text>
        {trap.wrong !== undefined && (
          <Text colour="wrongInk" language="en">
            ✗ {trap.wrong}
          </Text>
        )}
        {trap.right !== undefined && (
          <Text variant="bodyBold" colour="rightInk" language="en">
            ✓ {trap.right}
          </Text>
        )}
        <Text variant="small" language="pl">
          {trap.why}
        </Text>
      </Card>
    </>
  );
}

/** Opens a skill's rule card over the screen. */
export function RuleButton({ skill }: { skill: string }): ReactElement | null {
  const { tw } = useTheme();
  const t = useText();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  // An exam that runs out opens over this screen, and a dialog would stay on top of it.
  useFocusEffect(useCallback(() => () => setOpen(false), []));
  const name = findSkill(skill)?.name[language];
  const card = findRuleCard(skill);
  if (!name || !card) return null;
  const close = (): void => setOpen(false);
  return (
    <>
      <Button
        look="link"
        icon="bulb-outline"
        label={t('player.rule', { skill: name })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog label={name} testID="rule-card" onClose={close}>
          <View style={tw`-mt-2 -mr-2 flex-row items-center gap-2`}>
            <Text variant="header" role="heading" style={tw`flex-1`}>
              {name}
            </Text>
            <IconButton icon="close" label={t('common.close')} onPress={close} />
          </View>
          <RuleText card={card} />
        </Dialog>
      )}
    </>
  );
}
