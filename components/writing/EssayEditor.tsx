import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Button, Header, Notice, Screen, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { draftOf } from '@/domain/writing/essays';
import type { OpenEssay } from '@/hooks/useEssay';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';
import { askToConfirm, type Question } from '@/store/confirm-store';
import type { WritingTopic } from '@/types/content';
import { Checklist } from './Checklist';
import { EssayField } from './EssayField';
import { TopicCard } from './TopicCard';

interface EssayEditorProps {
  topic: WritingTopic;
  essay: OpenEssay;
  rewarded: boolean;
  onSave: () => void;
  /** Absent until the essay has been saved. */
  onDelete?: () => void;
}

function DraftField({ topic, essay }: Pick<EssayEditorProps, 'topic' | 'essay'>): ReactElement {
  const t = useText();
  const { work, kept } = useStore(essay.state);
  return (
    <EssayField
      topic={topic}
      text={work.text}
      error={kept ? undefined : t('writing.refusals.draftsFull')}
      onChange={(text) => essay.edit({ text })}
    />
  );
}

export function EssayEditor(props: EssayEditorProps): ReactElement {
  const { topic, essay, rewarded, onSave, onDelete } = props;
  const kept = useStore(essay.state, (state) => state.kept);
  const refusal = useStore(essay.state, (state) => state.refusal);
  const ticks = useStore(essay.state, (state) => state.work.checklistTicks);
  const hasDraft = useProgress((tables) => draftOf(tables, essay.place) !== undefined);
  const { tw } = useTheme();
  const t = useText();
  const questionOn = (loss: 'leave' | 'discard' | 'delete'): Question => ({
    title: t(`writing.${loss}.title`),
    message: t(`writing.${loss}.message`),
    confirmLabel: t(`writing.${loss}.confirm`),
    destructive: true,
  });
  useLeaveGuard(kept ? undefined : questionOn('leave'));

  const removal = (loss: 'discard' | 'delete', remove: () => void): ReactElement => (
    <Button
      look="plainDanger"
      testID={`essay-${loss}`}
      label={t(`writing.${loss}.action`)}
      onPress={async () => (await askToConfirm(questionOn(loss))) && remove()}
    />
  );

  return (
    <Screen
      testID="essay"
      header={<Header title={t('common.sections.writing')} />}
      footer={
        <>
          {refusal && (
            <Notice
              urgent
              tone="wrong"
              icon="alert-circle"
              testID="essay-refusal"
              message={t(`writing.refusals.${refusal}`)}
            />
          )}
          <Button testID="essay-save" label={t('writing.save')} onPress={onSave} />
        </>
      }
    >
      <TopicCard topic={topic} />
      <DraftField topic={topic} essay={essay} />
      {kept && (
        <Text variant="caption" colour="soft" style={tw`-mt-2`}>
          {t('writing.draftKept')}
        </Text>
      )}
      <Checklist ticks={ticks} rewarded={rewarded} onEdit={essay.edit} />
      {hasDraft && removal('discard', essay.discardDraft)}
      {onDelete && removal('delete', onDelete)}
    </Screen>
  );
}
