import type { ReactElement } from 'react';
import { Card, Text } from '@/components/ui';
import { findPaper } from '@/content/papers';
import { useText } from '@/hooks/useText';
import { paperName } from '@/lib/labels';
import type { PaperPlace } from '@/types/content';
import { BookletLink } from './BookletLink';

/** Stands in for the wording of an official item, and says where to read it. */
export function BookletCard({ place }: { place: PaperPlace }): ReactElement | null {
  const t = useText();
  const paper = findPaper(place.paperId);
  if (!paper) return null;
  const { pages, label } = place;
  const where = { version: paper.version, pages: pages.join(', '), label };
  return (
    <Card testID="booklet">
      <Text variant="overline" colour="soft">
        {t('player.sheet.title')}
      </Text>
      <Text variant="header">{paperName(t, paper)}</Text>
      <Text>{t(pages.length > 0 ? 'player.sheet.place' : 'player.sheet.placeNoPage', where)}</Text>
      <BookletLink paper={paper} />
    </Card>
  );
}
