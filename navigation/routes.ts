import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SetSummary } from '@/domain/sets/summary';
import type { Source } from '@/types/content';

export type TabRoutes = {
  Home: undefined;
  Bank: undefined;
  Flashcards: undefined;
  Progress: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Player: { setKey: string };
  Summary: { summary: SetSummary };
  Mistakes: undefined;

  Papers: undefined;
  PaperSheet: { paperId: string };

  Listening: undefined;
  Recording: { recordingId: string; source?: Source };

  CardSession: { categoryId?: string };

  Writing: undefined;
  Essay: { topicId: string; essayId?: string };

  Exams: undefined;
  ExamRules: { paperId: string };
  /** The exam in progress. */
  Exam: undefined;
  ExamResults: { sessionId: string };

  Duel: undefined;

  Settings: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // React Navigation takes its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
