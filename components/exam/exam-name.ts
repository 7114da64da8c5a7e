import { mockPapers } from '@/content/exam-papers';
import { findPaper } from '@/content/papers';
import type { Translate } from '@/lib/i18n';
import { paperName } from '@/lib/labels';

export function examName(t: Translate, paperId: string): string {
  const official = findPaper(paperId);
  if (official) return paperName(t, official);
  const mock = mockPapers.find(({ id }) => id === paperId);
  return mock ? t('exam.mock', { number: mock.number }) : t('exam.unknownPaper');
}
