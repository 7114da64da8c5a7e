import { memo, type ReactElement } from 'react';
import { Button, Header, Notice, Screen, Text } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import type { OpenEssay } from '@/hooks/useEssay';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useText } from '@/hooks/useText';
import { askToConfirm, type Question } from '@/store/confirm-store';
import type { WritingTopic } from '@/types/content';
import { Checklist } from './Checklist';
import { EssayField } from './EssayField';
import { TopicCard } from './TopicCard';

interface EssayEditorProps {
  topic: WritingTopic;
  essay: OpenEssay;
  onSave: () => void;
  /** Absent until the essay has been saved. */
  onDelete?: () => void;
}

/** A keystroke redraws only the field. */
const StillTopic = memo(TopicCard);
const StillHeader = memo(Header);

export function EssayEditor({ topic, essay, onSave, onDelete }: EssayEditorProps): ReactElement {
  const { work, kept, hasDraft, refusal } = essay;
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
      header={<StillHeader title={t('common.sections.writing')} />}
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
      <StillTopic topic={topic} />
      <EssayField
        topic={topic}
        text={work.text}
        error={kept ? undefined : t('writing.refusals.draftsFull')}
        onChange={(text) => essay.edit({ text })}
      />
      {kept && (
        <Text variant="caption" colour="soft" style={tw`-mt-2`}>
          {t('writing.draftKept')}
        </Text>
      )}
      <Checklist ticks={work.checklistTicks} rewarded={essay.rewarded} onEdit={essay.edit} />
      {hasDraft && removal('discard', essay.discardDraft)}
      {onDelete && removal('delete', onDelete)}
    </Screen>
  );
}
