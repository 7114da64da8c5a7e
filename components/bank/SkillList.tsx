import type { ReactElement } from 'react';
import { List, Notice, SectionTitle } from '@/components/ui';
import { entries } from '@/content/entries';
import { skillIds, skills } from '@/content/skill-list';
import { entriesOfSkill } from '@/domain/bank-filter';
import { ANSWERS_TO_TELL, weakSpots } from '@/domain/weak-spots';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { ScopeRow } from './ScopeRow';

const WEAK_SPOTS_SHOWN = 5;

export function SkillList(): ReactElement {
  const t = useText();
  const weak = weakSpots(
    useProgress((tables) => tables.skills),
    skillIds,
  );
  const row = (skill: string, testID: string, caption?: string): ReactElement => (
    <ScopeRow
      key={testID}
      testID={testID}
      scope={{ kind: 'skill', skill }}
      pool={entriesOfSkill(entries, skill)}
      caption={caption}
    />
  );
  return (
    <List
      items={skills}
      header={
        <>
          <SectionTitle title={t('bank.weakSpots')} />
          {weak.length === 0 && (
            <Notice message={t('bank.weakSpotsEmpty', { answers: ANSWERS_TO_TELL })} />
          )}
          {weak
            .slice(0, WEAK_SPOTS_SHOWN)
            .map((score) =>
              row(score.skill, `weak-${score.skill}`, t('bank.recentScore', { ...score })),
            )}
        </>
      }
      render={({ id, group }, index) => (
        <>
          {group !== skills[index - 1]?.group && <SectionTitle title={t(`bank.groups.${group}`)} />}
          {row(id, `skill-${id}`)}
        </>
      )}
    />
  );
}
