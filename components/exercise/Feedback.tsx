import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  Button,
  Card,
  Icon,
  Pill,
  Row,
  Text,
  TONES,
  type IconName,
  type Tone,
} from '@/components/ui';
import { isEnglishWord } from '@/content/english-words';
import { useTheme } from '@/contexts/ThemeContext';
import { lessonFor, type Lesson } from '@/domain/feedback';
import type { Result } from '@/domain/rows/practice-set';
import { useText } from '@/hooks/useText';
import type { Exercise } from '@/types/content';
import { AnswerLine } from './AnswerLine';
import { RuleButton } from './RuleButton';

const LOOKS: Record<Lesson['verdict'], { tone: Tone; icon: IconName }> = {
  right: { tone: 'right', icon: 'checkmark-circle' },
  wrong: { tone: 'wrong', icon: 'close-circle' },
  slip: { tone: 'wrong', icon: 'close-circle' },
  skipped: { tone: 'info', icon: 'information-circle' },
  undecided: { tone: 'hint', icon: 'help-circle' },
};

interface FeedbackProps {
  exercise: Exercise;
  result: Result;
  /** Tells panels apart where several are shown, such as "Gap 2". */
  label?: string;
  /** Asks for the learner's own verdict on an undecided answer. */
  onJudge?: (meansSame: boolean) => void;
}

/** A verdict and what there is to learn from it. Its children are further actions. */
export function Feedback(props: PropsWithChildren<FeedbackProps>): ReactElement {
  const { exercise, result, label, onJudge, children } = props;
  const { tw } = useTheme();
  const t = useText();
  const lesson = useMemo(() => lessonFor(exercise, result, isEnglishWord), [exercise, result]);
  const { tone, icon } = LOOKS[lesson.verdict];
  const verdict = t(`player.verdicts.${lesson.verdict}`);
  const keyLabel = t(lesson.given && tone !== 'wrong' ? 'player.key' : 'player.rightAnswer');
  return (
    <Card tone={tone} testID="feedback" style={tw`p-3`}>
      <Row>
        <Icon name={icon} colour={TONES[tone].ink} />
        <Text variant="section" colour={TONES[tone].ink} testID="verdict" style={tw`shrink grow`}>
          {label === undefined ? verdict : `${label}: ${verdict}`}
        </Text>
        {result.xp > 0 && <Pill tone="hint" label={t('common.xp', { xp: result.xp })} />}
        {result.cleared && <Pill tone="right" icon="checkmark-done" label={t('player.cleared')} />}
      </Row>
      {lesson.given !== undefined && (
        <AnswerLine
          side="typed"
          testID="given"
          label={t('player.yourAnswer')}
          words={lesson.given}
        />
      )}
      <AnswerLine side="model" testID="model" label={keyLabel} words={lesson.model} />
      {lesson.hint && !lesson.reason && (
        <Text variant="small">{t(`player.hints.${lesson.hint}`)}</Text>
      )}
      {lesson.tolerated && <Text variant="small">{t('player.tolerated')}</Text>}
      {lesson.reason !== undefined && (
        <Text variant="smallBold" language="pl" testID="reason">
          {lesson.reason}
        </Text>
      )}
      {exercise.explanation !== undefined && (
        <Text language="pl" testID="explanation">
          {exercise.explanation}
        </Text>
      )}
      {lesson.otherAnswers.length > 0 && (
        <Text variant="small" colour="quietInk" testID="other-answers">
          {t('player.alsoRight')}: <Text language="en">{lesson.otherAnswers.join(' · ')}</Text>
        </Text>
      )}
      {lesson.verdict === 'undecided' && onJudge && (
        <>
          <Text variant="bodyBold">{t('player.meansSame')}</Text>
          <Row>
            <Button label={t('player.same')} style={tw`grow`} onPress={() => onJudge(true)} />
            <Button
              look="outlined"
              label={t('player.different')}
              style={tw`grow`}
              onPress={() => onJudge(false)}
            />
          </Row>
        </>
      )}
      {exercise.skill !== undefined && (
        <View style={tw`-mb-2`}>
          <RuleButton skill={exercise.skill} />
          {children}
        </View>
      )}
    </Card>
  );
}
