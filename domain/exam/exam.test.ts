import fc from 'fast-check';
import { choice, gap, typed } from '../../scripts/bank/fixtures/sample';
import { applyRows } from '../change';
import { isExamSession } from '../rows/exam-session';
import { EMPTY_TABLES } from '../rows/tables';
import { countdown, secondsLeft } from './clock';
import { keepTime, runningExam } from './running';
import { scoresByTask } from './score';
import { labelOf, pagesOf, sectionOfTask } from './pages';
import * as sit from './sitting';
import { submitExam } from './submit';

const START = new Date(2027, 2, 8, 12).getTime();
const MINUTE = 60_000;
const PAPER = { id: 'paper', timeLimitMin: 120 };

const heard = choice({ id: 'heard', taskType: 1, form: 'listening-choice' });
const heardGap = typed({ id: 'heard-gap', taskType: 3, form: 'listening-gaps', byMeaning: true });
const reaction = choice({ id: 'reaction' });
const dialogue = typed({ id: 'dialogue', taskType: 6 });
const note = typed({ id: 'note', taskType: 10, form: 'polish-gaps', byMeaning: true });
const sentence = typed({ id: 'sentence' });
const ITEMS = [heard, heardGap, reaction, dialogue, note, sentence];

/** An exam begun at START, on tables that rules can be run against. */
function sitExam(section = 'listening') {
  const exam = {
    tables: EMPTY_TABLES,
    run(rule, minute = 1) {
      const change = rule(exam.tables, new Date(START + minute * MINUTE));
      exam.tables = applyRows(exam.tables, change.rows);
      return change;
    },
    sitting: () => runningExam(exam.tables.exams).sitting,
    left: (minute) => secondsLeft(exam.sitting(), new Date(START + minute * MINUTE)),
    /** Goes through the sections in order, giving these answers by id. */
    answer(answers) {
      for (const item of ITEMS) {
        exam.run(sit.closeSection(exam.sitting().section, sectionOfTask(item.taskType)));
        if (item.id in answers) exam.run(sit.writeAnswer(item, answers[item.id]));
      }
    },
    submit: (minute = 2) => exam.run(submitExam('one', ITEMS), minute),
    marks: () => exam.tables.exams.one.report.items.map(({ mark }) => mark),
  };
  exam.run(sit.startExam('one', PAPER, section), 0);
  return exam;
}

describe('the clock', () => {
  test('runs from the stored start, whether or not the app was open', () => {
    const exam = sitExam();
    expect([0, 45, 120, 121].map(exam.left)).toEqual([7200, 4500, 0, 0]);
  });

  test('set back, it gives no time back and keeps running', () => {
    const exam = sitExam();
    exam.run(keepTime, 100);
    expect(exam.left(-600)).toBe(1200);
    exam.run(keepTime, -600);
    expect([-595, -580].map(exam.left)).toEqual([900, 0]);
  });

  test('however it is moved, the time left never grows', () => {
    fc.assert(
      fc.property(fc.array(fc.integer({ min: -200, max: 200 })), (minutes) => {
        const exam = sitExam();
        let before = 7200;
        for (const minute of minutes) {
          exam.run(keepTime, minute);
          expect(exam.left(minute)).toBeLessThanOrEqual(before);
          before = exam.left(minute);
        }
      }),
    );
  });

  test('is not written down every second', () => {
    expect(sitExam().run(keepTime, 0.1)).toEqual({});
  });

  test('reads as hours, minutes and seconds', () => {
    expect([7200, 3909, 59].map(countdown)).toEqual(['2:00:00', '1:05:09', '0:00:59']);
  });
});

describe('sitting', () => {
  test('a second exam starts only by abandoning the first, which earns nothing', () => {
    const exam = sitExam('functions');
    exam.run(sit.writeAnswer(reaction, 'B'));
    expect(exam.run(sit.startExam('two', PAPER, 'functions'))).toEqual({});
    exam.run(sit.startExamInstead('two', PAPER, 'functions'));
    expect(exam.submit()).toEqual({});
    expect(exam.tables).toEqual({
      ...EMPTY_TABLES,
      exams: {
        one: expect.objectContaining({ state: 'abandoned' }),
        two: expect.objectContaining({ state: 'inProgress' }),
      },
    });
  });

  test('a closed section cannot be reopened or changed, nor a later one answered early', () => {
    const exam = sitExam('functions');
    expect(exam.run(sit.writeAnswer(sentence, 'early'))).toEqual({});
    expect(exam.run(sit.writeEssay('early'))).toEqual({});
    exam.run(sit.turnTo('functions', 3));
    exam.run(sit.closeSection('functions', 'reading'));
    expect(exam.sitting()).toMatchObject({ section: 'reading', page: 0 });
    expect(exam.run(sit.closeSection('functions', 'reading'))).toEqual({});
    expect(exam.run(sit.closeSection('reading', 'functions'))).toEqual({});
    expect(exam.run(sit.writeAnswer(reaction, 'B'))).toEqual({});
  });

  test('nothing can be written once the time is up', () => {
    expect(sitExam('functions').run(sit.writeAnswer(reaction, 'B'), 120)).toEqual({});
  });

  test('resuming is not another play, and there is no third', () => {
    const exam = sitExam();
    [sit.beginPlay, sit.notePlayPosition(61.7), sit.beginPlay, sit.notePlayPosition(3)].forEach(
      (rule) => exam.run(rule),
    );
    expect(exam.sitting()).toMatchObject({ plays: 1, playedToSec: 61.7 });
    [sit.endPlay, sit.notePlayPosition(900), sit.beginPlay].forEach((rule) => exam.run(rule));
    expect(exam.sitting()).toMatchObject({ plays: 2, playedToSec: 0 });
    exam.run(sit.endPlay);
    expect(exam.run(sit.beginPlay)).toEqual({});
  });
});

describe('handing in', () => {
  test('a wrong answer opens a mistake; a blank counts as wrong and opens none', () => {
    const exam = sitExam();
    exam.run(sit.beginPlay);
    exam.answer({ heard: 'B', reaction: 'A', dialogue: '  ', sentence: 'Will tidy.', note: 'x' });
    const { attempts, xpEvents } = exam.submit();
    expect(exam.marks()).toEqual(['right', 'byMeaning', 'wrong', 'blank', 'byMeaning', 'right']);
    expect(attempts.map(({ exerciseId, mode }) => `${mode} ${exerciseId}`)).toEqual([
      'exam heard',
      'exam reaction',
      'exam sentence',
    ]);
    expect(Object.keys(exam.tables.mistakes)).toEqual(['reaction']);
    expect(xpEvents).toMatchObject([{ amount: 50, reason: 'exam' }]);
    expect(scoresByTask(exam.tables.exams.one.report.items).slice(0, 3)).toEqual([
      { task: 1, right: 1, scored: 1 },
      { task: 3, right: 0, scored: 0 },
      { task: 5, right: 0, scored: 1 },
    ]);
    expect(Object.keys(exam.tables.badges)).toEqual(['firstExercise', 'perfectSection']);
  });

  test('listening that never played is left out, and the score is rounded', () => {
    const exam = sitExam();
    exam.answer({ heard: 'A', reaction: 'B', dialogue: 'will tidy' });
    exam.submit();
    expect(exam.marks().slice(0, 2)).toEqual(['unheard', 'unheard']);
    expect(exam.tables.exams.one.scorePct).toBe(67);
    expect(exam.tables.mistakes).toEqual({});
  });

  test('an answer over its word limit is wrong', () => {
    const exam = sitExam();
    exam.answer({ sentence: 'will tidy up all of' });
    exam.submit();
    expect(exam.marks().at(-1)).toBe('wrong');
  });

  test('a section with nothing scored is not a perfect one', () => {
    const exam = sitExam();
    exam.answer({ note: 'will tidy', reaction: 'B' });
    exam.submit();
    expect(exam.tables.exams.one.perfectSection).toBe(false);
  });

  test('a high score unlocks its badge, and a second submission does nothing', () => {
    const exam = sitExam();
    exam.answer({ reaction: 'B', dialogue: 'will tidy', sentence: 'will tidy' });
    exam.submit();
    expect(exam.tables.badges).toHaveProperty('exam80');
    expect(exam.submit()).toEqual({});
    expect(exam.tables.days).toEqual({ '2027-03-08': { xp: 100 } });
  });

  test('an untouched exam that ran out ends at its limit and makes no learning day', () => {
    const exam = sitExam();
    exam.submit(500);
    expect(exam.tables.exams.one).toMatchObject({
      scorePct: 0,
      finishedAt: START + 120 * MINUTE,
      report: { timedOut: true },
      unread: true,
    });
    expect(exam.tables.days).toEqual({});
  });

  test('whatever is answered, the rows can be read back and the XP is the score', () => {
    const answer = fc.oneof(fc.constantFrom('A', 'B', 'will tidy', ''), fc.string());
    const answers = fc.dictionary(fc.constantFrom(...ITEMS.map(({ id }) => id)), answer);
    const readable = (row) => isExamSession(JSON.parse(JSON.stringify(row)));
    fc.assert(
      fc.property(answers, (given) => {
        const exam = sitExam();
        exam.answer(given);
        expect(readable(exam.tables.exams.one)).toBe(true);
        const { xpEvents } = exam.submit();
        expect(readable(exam.tables.exams.one)).toBe(true);
        expect(xpEvents[0]?.amount ?? 0).toBe(exam.tables.exams.one.scorePct);
      }),
    );
  });
});

describe('the pages of a paper', () => {
  const printed = (id, taskType) => choice({ id, taskType, needsBooklet: true });
  const outline = (pages) =>
    pages.map(({ section, kind, exercises }) => `${section} ${kind} ${exercises.length}`);

  test('all of listening shares a sheet, and so does each task that needs the booklet', () => {
    const items = [heard, heardGap, reaction, printed('a', 7), printed('b', 7), printed('c', 8)];
    expect(outline(pagesOf(items, true))).toEqual([
      'listening sheet 2',
      'functions item 1',
      'reading sheet 2',
      'reading sheet 1',
      'writing essay 0',
    ]);
  });

  test("each gap's page asks every gap of its text, so that none is shown filled in", () => {
    const pages = pagesOf([gap(1, 'A'), gap(2, 'B')], false);
    expect(outline(pages)).toEqual(['language item 2', 'language item 2']);
    expect(pages.map(({ active }) => active.gap)).toEqual([1, 2]);
  });

  test("a mock paper's items are numbered within their task", () => {
    const items = [reaction, printed('a', 7), printed('b', 7)];
    expect(items.map((item) => labelOf(item, items))).toEqual(['5.1', '7.1', '7.2']);
  });
});
