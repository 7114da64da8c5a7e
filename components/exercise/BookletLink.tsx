import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button, Notice, Text } from '@/components/ui';
import { useText } from '@/hooks/useText';
import type { Paper } from '@/types/content';

/** Opens the board's booklet in the browser, or else its page for that year. */
export function BookletLink({ paper }: { paper: Paper }): ReactElement | null {
  const t = useText();
  const [failed, setFailed] = useState(false);
  const { bookletUrl, pageUrl, form, version } = paper;
  const url = bookletUrl ?? pageUrl;
  if (url === undefined) return null;
  return (
    <>
      {!bookletUrl && form !== undefined && (
        <Text variant="small" colour="soft">
          {t('player.sheet.lookFor', { form, version })}
        </Text>
      )}
      <Button
        role="link"
        look="outlined"
        icon="open-outline"
        label={t(bookletUrl ? 'player.sheet.openBooklet' : 'player.sheet.openPage')}
        onPress={() => Linking.openURL(url).catch(() => setFailed(true))}
      />
      {failed && <Notice urgent tone="hint" message={t('player.sheet.linkFailed')} />}
    </>
  );
}
