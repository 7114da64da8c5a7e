import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ScoreGauge } from '@/components/summary/ScoreGauge';
import { Button, Notice, Tap, Text, TONES, type Tone } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { scoreOf, type SheetScore, type SheetTask } from '@/domain/sheets/score';
import { BLANK_SHEET } from '@/domain/sheets/sheet';
import { useProgress } from '@/hooks/useProgress';
import { useText } from '@/hooks/useText';

function toneOf({ right, marked, undecided }: SheetScore): Tone {
  if (undecided > 0) return 'hint';
  if (marked === 0) return 'quiet';
  return right === marked ? 'right' : 'wrong';
}

interface SheetResultsProps {
  paperId: string;
  tasks: SheetTask[];
  onShowTask: (number: number) => void;
}

/** The score so far, in total and by task. It appears with the first mark. */
export function SheetResults(props: SheetResultsProps): ReactElement | null {
  const { paperId, tasks, onShowTask } = props;
  const { tw } = useTheme();
  const t = useText();
  const results = useProgress(({ sheets }) => (sheets[paperId] ?? BLANK_SHEET).results);
  const exercises = tasks.flatMap((task) => task.exercises);
  const total = exercises.length;
  const { right, marked, undecided, open, xp } = scoreOf(results, exercises);
  if (open === total) return null;
  const byTask = tasks.map((task) => ({ ...task, score: scoreOf(results, task.exercises) }));
  const toJudge = byTask.find(({ score }) => score.undecided > 0);

  return (
    <View testID="sheet-results" style={tw`gap-3`}>
      {marked > 0 && (
        <ScoreGauge
          share={right / marked}
          figure={`${right}/${marked}`}
          label={t('summary.score', { right, answered: marked })}
          headline={t('papers.score', { percent: Math.round((100 * right) / marked) })}
          message={open > 0 ? t('papers.stillOpen', { open, total }) : undefined}
          xp={xp}
        />
      )}
      {toJudge && (
        <Notice tone="hint" icon="help-circle" message={t('papers.toJudge', { undecided })}>
          <Button
            testID="go-to-judge"
            look="outlined"
            label={t('papers.goToJudge')}
            onPress={() => onShowTask(toJudge.number)}
          />
        </Notice>
      )}
      <View role="group" aria-label={t('papers.byTask')} style={tw`-m-0.5 flex-row flex-wrap`}>
        {byTask.map(({ number, score }) => {
          const { fill, edge, ink } = TONES[toneOf(score)];
          const spoken = score.marked > 0 ? 'papers.taskScore' : 'papers.taskOpen';
          return (
            <Tap
              key={number}
              testID={`task-score-${number}`}
              aria-label={t(spoken, { number, ...score })}
              onPress={() => onShowTask(number)}
              style={tw`min-w-1/4 p-0.5`}
            >
              <View
                style={tw.style(
                  `grow items-center rounded-xl border p-1 bg-${fill} border-${edge}`,
                )}
              >
                <Text variant="caption" colour="quietInk">
                  {t('papers.taskShort', { number })}
                </Text>
                <Text variant="bodyBold" colour={ink}>
                  {score.marked > 0 ? `${score.right}/${score.marked}` : '–'}
                </Text>
              </View>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}
