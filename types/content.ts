/** The bundled, read-only content, in the shape that the app reads. */

export type Source = 'original' | 'exam';
export type Session = 'main' | 'additional' | 'trial';
export type Difficulty = 1 | 2 | 3;
export type Language = 'pl' | 'en';

/** What the learner is asked to do. It picks the instruction and the control. */
export type ExerciseForm =
  | 'listening-choice'
  | 'listening-match'
  | 'listening-reaction'
  | 'listening-gaps'
  | 'situation'
  | 'dialogue-word'
  | 'dialogue-open'
  | 'dialogue-translation'
  | 'short-text'
  | 'missing-sentences'
  | 'match-texts'
  | 'polish-gaps'
  | 'word-bank'
  | 'cloze'
  | 'brackets'
  | 'keyword'
  | 'translation';

/** Where an official item is printed. */
export interface PaperPlace {
  paperId: string;
  /** As printed, such as "5.1". */
  label: string;
  pages: number[];
}

interface ExerciseBase {
  id: string;
  /** The task's number in the exam, 1 to 13. */
  taskType: number;
  form: ExerciseForm;
  source: Source;
  year?: number;
  session?: Session;
  /** The question, or a sentence whose gap is `___`. Empty for a passage's gap and on an answer sheet. */
  prompt: string;
  /** In Polish. */
  explanation?: string;
  skill?: string;
  theme?: string;
  difficulty?: Difficulty;
  passageId?: string;
  /** The item is this numbered gap of its passage, written `[1]` in the text. */
  gap?: number;
  audioId?: string;
  place?: PaperPlace;
  /** The build lacks this official item's wording, so it plays as an answer sheet. */
  needsBooklet?: boolean;
}

export interface ChoiceExercise extends ExerciseBase {
  kind: 'choice';
  /** In letter order. On an answer sheet, and for untitled texts, they are empty strings. */
  options: string[];
  /** The right letter. */
  answers: [string];
}

export interface WrongAnswer {
  answer: string;
  /** In Polish. The board's lists give no reason. */
  why?: string;
}

/** All that the matcher needs to know about a typed item. */
export interface AnswerKey {
  /** Good English, fit to be shown. The first is the model answer. */
  answers: string[];
  /** Good English too, but too roundabout or unusual to teach: marked right, never shown. */
  rareAnswers?: string[];
  /** Slips that the board tolerates: marked right, never shown. */
  alsoAccepted?: string[];
  wrongAnswers?: WrongAnswer[];
  maxWords?: number;
  /** The board marks it by meaning, so the learner judges an answer that no list holds. */
  byMeaning?: boolean;
}

export interface TypedExercise extends ExerciseBase, AnswerKey {
  kind: 'typed';
  /** The given word, the bracketed words or the Polish fragment. */
  cue?: string;
  /** The sentence that a key-word item rewrites. */
  sourceSentence?: string;
  /** The item has two blanks for one point, typed into one field. */
  twoBlanks?: boolean;
}

export type Exercise = ChoiceExercise | TypedExercise;

export interface PassageSection {
  title?: string;
  text: string;
}

export interface Passage {
  id: string;
  title?: string;
  /** Each line break starts a paragraph. May be empty when there are sections. */
  text: string;
  /** The lettered texts of a matching task, in the order of its options. */
  sections?: PassageSection[];
  /** The source line printed under an official text. */
  credit?: string;
}

export interface PaperTask {
  number: number;
  pages: number[];
  exerciseIds: string[];
}

export interface Paper {
  id: string;
  year: number;
  session: Session;
  /** The code in the booklet's footer, such as OJAP-100-2505. */
  form?: string;
  version: string;
  /** The board's page for that year. */
  pageUrl?: string;
  bookletUrl?: string;
  recordingId?: string;
  timeLimitMin: number;
  /** Tasks 1 to 13. */
  tasks: PaperTask[];
}

export interface RecordingCue {
  task: number;
  startSec: number;
  endSec: number;
}

export interface Recording {
  id: string;
  paperId: string;
  remoteUrl: string;
  durationSec?: number;
  cues?: RecordingCue[];
}

export type SkillGroup = 'grammar' | 'vocabulary' | 'functions' | 'reading';

export interface Skill {
  id: string;
  group: SkillGroup;
  name: Record<Language, string>;
}

export interface Theme {
  id: string;
  name: Record<Language, string>;
}

export interface RuleCard {
  skill: string;
  rule: string;
  examples: { en: string; pl: string }[];
  trap: { wrong?: string; right?: string; why: string };
}

export interface Flashcard {
  id: string;
  /** A theme's id. */
  categoryId: string;
  term: string;
  translation: string;
  example: string;
}

export interface WritingTopic {
  id: string;
  /** An exam topic is the paper's own, restated in our words. */
  source: Source;
  year?: number;
  paperId?: string;
  /** In Polish, like the rest of the topic. */
  title: string;
  text: string;
  points: string[];
  minWords: number;
  maxWords: number;
}

/** An original paper made of bank items, which needs neither booklet nor network. */
export interface MockPaper {
  id: string;
  number: number;
  timeLimitMin: number;
  tasks: Omit<PaperTask, 'pages'>[];
  topicId: string;
}

/** What is needed to count, filter and pick an exercise without loading its text. */
export interface ExerciseEntry {
  id: string;
  taskType: number;
  source: Source;
  year?: number;
  session?: Session;
  skill?: string;
  difficulty?: Difficulty;
  /** Items with one group are dealt together: a passage's items, or an official task's. */
  group: string;
  /** The item is a gap, so it shares a screen with the other gaps of its group. */
  isGap: boolean;
  needsBooklet: boolean;
  needsRecording: boolean;
}

/** The wording that `npm run papers` imports, laid over the catalogue's answer sheets. */
export interface ExerciseWording {
  prompt: string;
  options?: string[];
  cue?: string;
  sourceSentence?: string;
  passageId?: string;
  gap?: number;
}

/** The official part of a build. */
export interface OfficialContent {
  papers: Paper[];
  recordings: Recording[];
  exercises: Exercise[];
  passages: Passage[];
}
