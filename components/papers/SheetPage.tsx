import {
  useDeferredValue,
  useMemo,
  useRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Header, Screen, Scroller } from '@/components/ui';
import { useTheme } from '@/contexts/ThemeContext';
import { tasksOf } from '@/domain/sheets/score';
import { useHeldRewards } from '@/hooks/useHeldRewards';
import type { Exercise } from '@/types/content';
import { AfreshButton, MarkButton } from './SheetActions';
import { SheetResults } from './SheetResults';
import { TaskBlock } from './TaskBlock';

interface SheetPageProps {
  testID: string;
  title: string;
  paperId: string;
  /** Keep it the same array between renders. */
  exercises: Exercise[];
  /** Letters and fields only, for a pupil who holds the printed paper. */
  bare?: boolean;
  /** Stays in view above the sheet. */
  pinned?: ReactNode;
}

/** A screen of items that are filled in and marked together. Its children introduce them. */
export function SheetPage(props: PropsWithChildren<SheetPageProps>): ReactElement {
  const { testID, title, paperId, exercises, bare = false, pinned, children } = props;
  const { tw } = useTheme();
  const tasks = useMemo(() => tasksOf(exercises), [exercises]);
  // The screen opens with the task that is in sight, and the others follow.
  const drawn = useDeferredValue(Infinity, 1);
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const blocks = useRef<Record<number, View | null>>({});
  useHeldRewards(true);

  const scrollTo = (y: number): void => scroller.current?.scrollTo({ y, animated: false });
  const showTask = (number: number): void => {
    if (!content.current) return;
    blocks.current[number]?.measureLayout(content.current, (_, y) => scrollTo(y));
  };
  const onDone = (): void => {
    Keyboard.dismiss();
    scrollTo(0);
  };
  const action = { paperId, exercises, onDone };

  return (
    <Screen
      fixed
      testID={testID}
      header={<Header title={title} trailing={<AfreshButton {...action} />} />}
    >
      {pinned ? (
        // With the keyboard open or very large text, it gives way to the questions.
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={tw`max-h-2/5 shrink-0 grow-0`}
          contentContainerStyle={tw`px-5 pb-1`}
        >
          {pinned}
        </ScrollView>
      ) : null}
      <Scroller ref={scroller} style={tw`flex-1`}>
        <View ref={content} collapsable={false} style={tw`gap-3`}>
          <SheetResults paperId={paperId} tasks={tasks} onShowTask={showTask} />
          {children}
          {tasks.slice(0, drawn).map((task) => (
            <View
              key={task.exercises[0]?.id}
              collapsable={false}
              ref={(block) => {
                blocks.current[task.number] = block;
              }}
            >
              <TaskBlock paperId={paperId} task={task} bare={bare} />
            </View>
          ))}
        </View>
      </Scroller>
      <MarkButton {...action} />
    </Screen>
  );
}
