import type { ReactElement } from 'react';
import { Icon, TabStrip, type IconName } from '@/components/ui';
import type { Colour } from '@/constants/palette';
import type { Answers, Outcome } from '@/domain/answering';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';

const MARKS: Record<Outcome | 'filled', { name: IconName; colour: Colour }> = {
  filled: { name: 'pencil', colour: 'hintInk' },
  right: { name: 'checkmark-circle', colour: 'rightInk' },
  wrong: { name: 'close-circle', colour: 'wrongInk' },
  skipped: { name: 'help-circle', colour: 'infoInk' },
  undecided: { name: 'help-circle', colour: 'hintInk' },
};

interface GapTabsProps {
  exercises: Exercise[];
  active: Exercise;
  answers: Answers;
  onActivate: (id: string) => void;
}

export function GapTabs({ exercises, active, answers, onActivate }: GapTabsProps): ReactElement {
  const t = useText();
  const tabs = exercises.map(({ id, gap = 0 }) => {
    const outcome = answers.results[id]?.outcome;
    const mark = outcome ?? (answers.drafts[id] ? 'filled' : undefined);
    const label = t('player.gap', { number: gap });
    return {
      value: id,
      label,
      spoken: outcome && `${label}: ${t(`player.verdicts.${outcome}`)}`,
      mark: mark && <Icon size={16} {...MARKS[mark]} />,
    };
  });
  return <TabStrip tabs={tabs} value={active.id} onChange={onActivate} />;
}
