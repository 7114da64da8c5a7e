import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton, Screen, StepHeader } from '@/components/ui';
import type { ExamPaper } from '@/content/exam-papers';
import { useTheme } from '@/contexts/ThemeContext';
import type { Page } from '@/domain/exam/pages';
import { closeSection, turnTo } from '@/domain/exam/sitting';
import type { Sitting } from '@/domain/rows/exam-session';
import { useKeys } from '@/hooks/useKeys';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSteady } from '@/hooks/useSteady';
import { useText } from '@/hooks/useText';
import { askToConfirm } from '@/store/confirm-store';
import { commit } from '@/store/progress-store';
import { ClockPill } from './ClockPill';
import { closingQuestion } from './closing-question';
import { ExamPage } from './ExamPage';

interface ExamPlayerProps {
  exam: ExamPaper;
  page: Page;
  sitting: Sitting;
  onHandIn: () => void;
}

export function ExamPlayer({ exam, page, sitting, onHandIn }: ExamPlayerProps): ReactElement {
  const { section } = sitting;
  const { tw } = useTheme();
  const t = useText();
  const ofSection = exam.pages.filter((other) => other.section === section);
  const place = ofSection.indexOf(page);
  const position = exam.pages.indexOf(page) + 1;
  const following = exam.pages[position];
  const step = following?.section === section ? 'next' : following ? 'close' : 'handIn';
  const steady = useSteady(`${section} ${step}`);

  const turn = (to: number): void => commit(turnTo(section, to));
  const goOn = async (): Promise<void> => {
    if (step === 'next') return turn(place + 1);
    if (!steady || !(await askToConfirm(closingQuestion(t, exam, sitting, step)))) return undefined;
    return following ? commit(closeSection(section, following.section)) : onHandIn();
  };
  useKeys((key) => {
    if (key === 'Enter') void goOn();
    return key === 'Enter';
  });
  useLeaveGuard({
    title: t('exam.leave.title'),
    message: t('exam.leave.message'),
    confirmLabel: t('exam.leave.button'),
    cancelLabel: t('exam.leave.stay'),
  });

  return (
    <Screen
      fixed
      testID="exam"
      header={
        <StepHeader
          title={t(`exam.sections.${section}`)}
          position={position}
          total={exam.pages.length}
          trailing={<ClockPill />}
        />
      }
      footer={
        <View style={tw`flex-row items-center gap-2`}>
          {place > 0 && (
            <IconButton
              testID="previous-page"
              icon="arrow-back"
              label={t('exam.previous')}
              onPress={() => turn(place - 1)}
            />
          )}
          <Button
            testID="main-action"
            label={t(step === 'next' ? 'player.next' : `exam.${step}.button`)}
            waiting={!steady && step !== 'next'}
            style={tw`shrink grow`}
            onPress={goOn}
          />
        </View>
      }
    >
      <ExamPage
        {...{ exam, page, sitting }}
        onActivate={(id) =>
          turn(ofSection.findIndex((other) => other.kind === 'item' && other.active.id === id))
        }
        onSubmit={goOn}
      />
    </Screen>
  );
}
