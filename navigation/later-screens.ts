import { isEnglishWord } from '@/content/english-words';
import { findExercise } from '@/content/exercises';
import { BankScreen } from '@/screens/bank/BankScreen';
import { DuelScreen } from '@/screens/duel/DuelScreen';
import { ExamScreen } from '@/screens/exam/ExamScreen';
import { ExamResultsScreen } from '@/screens/exam/ExamResultsScreen';
import { ExamRulesScreen } from '@/screens/exam/ExamRulesScreen';
import { ExamsScreen } from '@/screens/exam/ExamsScreen';
import { CardSessionScreen } from '@/screens/flashcards/CardSessionScreen';
import { FlashcardsScreen } from '@/screens/flashcards/FlashcardsScreen';
import { ListeningScreen } from '@/screens/listening/ListeningScreen';
import { RecordingScreen } from '@/screens/listening/RecordingScreen';
import { MistakesScreen } from '@/screens/mistakes/MistakesScreen';
import { PaperSheetScreen } from '@/screens/papers/PaperSheetScreen';
import { PapersScreen } from '@/screens/papers/PapersScreen';
import { PlayerScreen } from '@/screens/player/PlayerScreen';
import { SummaryScreen } from '@/screens/player/SummaryScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { EssayScreen } from '@/screens/writing/EssayScreen';
import { WritingScreen } from '@/screens/writing/WritingScreen';

/** Every screen but Home. They, and the bank's texts with them, load after Home is shown. */
export const LATER_SCREENS = {
  Bank: BankScreen,
  Flashcards: FlashcardsScreen,
  Progress: ProgressScreen,
  Player: PlayerScreen,
  Summary: SummaryScreen,
  Mistakes: MistakesScreen,
  Papers: PapersScreen,
  PaperSheet: PaperSheetScreen,
  Listening: ListeningScreen,
  Recording: RecordingScreen,
  CardSession: CardSessionScreen,
  Writing: WritingScreen,
  Essay: EssayScreen,
  Exams: ExamsScreen,
  ExamRules: ExamRulesScreen,
  Exam: ExamScreen,
  ExamResults: ExamResultsScreen,
  Duel: DuelScreen,
  Settings: SettingsScreen,
  About: AboutScreen,
};

/** Unpacks the bank while the learner is still looking at Home, so the first tap does not have to. */
export function warmUp(): void {
  findExercise('');
  isEnglishWord('');
}
