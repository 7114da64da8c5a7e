import { useEffect, useState, type ReactElement } from 'react';
import { EssayEditor } from '@/components/writing/EssayEditor';
import { EssaySaved } from '@/components/writing/EssaySaved';
import { findTopic } from '@/content/topics';
import { deleteEssay } from '@/domain/writing/essays';
import { useEssay } from '@/hooks/useEssay';
import type { ScreenProps } from '@/navigation/routes';
import { commit } from '@/store/progress-store';

export function EssayScreen({ route, navigation }: ScreenProps<'Essay'>): ReactElement | null {
  const { topicId, essayId } = route.params;
  const topic = findTopic(topicId);
  const essay = useEssay(topicId, essayId);
  const [rewardedBefore] = useState(essay.rewarded);
  const [stage, setStage] = useState<'editing' | 'saved' | 'deleted'>('editing');

  // Leaving waits until the editor is gone, or its guard could ask about a deleted essay.
  const gone = stage === 'deleted' || !topic;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);

  if (gone) return null;
  if (stage === 'saved') {
    const rewarded = rewardedBefore ? 'before' : essay.rewarded ? 'now' : 'not yet';
    return <EssaySaved rewarded={rewarded} onDone={navigation.goBack} />;
  }
  const remove = (id: string): void => {
    commit(deleteEssay(id));
    setStage('deleted');
  };
  return (
    <EssayEditor
      topic={topic}
      essay={essay}
      onSave={() => essay.save() && setStage('saved')}
      onDelete={essayId === undefined ? undefined : () => remove(essayId)}
    />
  );
}
