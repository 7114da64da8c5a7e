import type { ReactElement } from 'react';
import { BookletLink } from '@/components/exercise/BookletLink';
import { Notice } from '@/components/ui';
import { useText } from '@/hooks/useText';
import type { Paper } from '@/types/content';

/** The board prints each paper in two versions with different keys, so a sheet names its own. */
export function BookletNote({ paper }: { paper: Paper }): ReactElement {
  const t = useText();
  return (
    <>
      <Notice
        tone="info"
        testID="version"
        message={t('papers.version', { version: paper.version })}
      />
      <BookletLink paper={paper} />
    </>
  );
}
