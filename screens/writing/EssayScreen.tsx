import { useEffect, useState, type ReactElement } from 'react';
import { EssayEditor } from '@/components/writing/EssayEditor';
import { EssaySaved } from '@/components/writing/EssaySaved';
import { findTopic } from '@/content/topics';
import { deleteEssay } from '@/domain/writing/essays';
import { useEssay } from '@/hooks/useEssay';
import { useProgress } from '@/hooks/useProgress';
import type { ScreenProps } from '@/navigation/routes';
import { commit } from '@/store/progress-store';

export function EssayScreen({ route, navigation }: ScreenProps<'Essay'>): ReactElement | null {
  const { topicId, essayId } = route.params;
  const topic = findTopic(topicId);
  const essay = useEssay(topicId, essayId);
  const rewarded = useProgress((tables) => tables.essays[essay.place.essayId]?.rewarded === true);
  const [rewardedBefore] = useState(rewarded);
  const [stage, setStage] = useState<'editing' | 'saved' | 'deleted'>('editing');

  // Leaving waits until the editor is gone, or its guard could ask about a deleted essay.
  const gone = stage === 'deleted' || !topic;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);

  if (gone) return null;
  if (stage === 'saved') {
    const when = rewardedBefore ? 'before' : rewarded ? 'now' : 'not yet';
    return <EssaySaved rewarded={when} onDone={navigation.goBack} />;
  }
  const remove = (id: string): void => {
    commit(deleteEssay(id));
    setStage('deleted');
  };
  return (
    <EssayEditor
      topic={topic}
      essay={essay}
      rewarded={rewarded}
      onSave={() => essay.save() && setStage('saved')}
      onDelete={essayId === undefined ? undefined : () => remove(essayId)}
    />
  );
}
