import fc from 'fast-check';
import { BADGE_IDS } from '@/domain/badges';
import { localDateOf } from '@/domain/dates';
import { abandonExam } from '@/domain/exam/sitting';
import { submitExam } from '@/domain/exam/submit';
import { gradeCard } from '@/domain/flashcards/leitner';
import { levelAt, totalXp } from '@/domain/level';
import { checkStep, giveUp, startSet, writeDraft } from '@/domain/sets/play';
import { streakOn } from '@/domain/streak';
import { saveEssay } from '@/domain/writing/essays';
import { choice } from '../../scripts/bank/fixtures/sample';
import { PAPER, RIGHT, sitting, WRONG } from '../../test-support/exam-paper';
import { fakeStorage } from '../../test-support/fake-storage';
import { readLog, startApp } from '../../test-support/learner';
import { ReferenceLearner } from '../../test-support/reference-learner';
import { travelTo } from '../../test-support/time-zone';

const STEPS = 4500;
const HOUR = 3_600_000;
const ZONES = ['Europe/Warsaw', 'America/Los_Angeles', 'Pacific/Auckland', 'Asia/Kolkata'];
const LETTERS = { right: RIGHT, wrong: WRONG, blank: '' };
const dayNumber = (date) => Date.parse(date) / (24 * HOUR);

/** A pupil's actions, each done to the app and to the model. `roll(n)` gives 0 to n - 1. */
async function pupil(roll) {
  const pick = (list) => list[roll(list.length)];
  const store = fakeStorage();
  const it = { store, app: await startApp(store), model: new ReferenceLearner() };
  let calendar, exam;
  const land = (zone) => {
    travelTo(zone);
    calendar = new Intl.DateTimeFormat('sv', { timeZone: zone });
  };
  land(ZONES[0]);
  it.time = Date.parse('2027-03-08T12:00Z');
  it.today = () => dayNumber(calendar.format(it.time));
  const run = (...rules) => rules.forEach((rule) => it.app.apply(rule, it.time));
  const anyItem = () => (roll(9) ? `item-${roll(60)}` : pick(PAPER).id);

  function answer(id, mode, outcome) {
    const item = choice({ id });
    run(startSet({ kind: 'review' }, [{ ids: [id], mode }], 1));
    if (outcome === 'skipped') run(giveUp('review', item));
    else run(writeDraft('review', id, LETTERS[outcome]), checkStep('review', [item]));
    it.model.answer(id, outcome, mode, it.today());
  }

  it.actions = {
    practise: () => answer(anyItem(), 'practice', pick(['right', 'right', 'wrong', 'skipped'])),
    review() {
      const id = (roll(6) && pick(it.model.due(it.today()))) || anyItem();
      answer(id, 'review', roll(7) ? 'right' : 'wrong');
    },
    cards() {
      for (let left = 4; left > 0; left--) {
        const [id, known] = [`card-${roll(115)}`, roll(60) > 0];
        run(gradeCard(id, known));
        it.model.card(id, known, it.today());
      }
    },
    essay() {
      const [essayId, allTicked] = [`essay-${roll(30)}`, roll(2) > 0];
      const checklistTicks = [...Array(7).fill(true), allTicked];
      run(saveEssay({ essayId, topicId: 'topic' }, { text: 'Hi Ola!', checklistTicks }));
      it.model.essay(essayId, allTicked, it.today());
    },
    sitExam() {
      const outcome = () => pick(['right', 'right', 'right', 'right', 'wrong', 'blank']);
      const items = PAPER.map(({ id, taskType }) => ({
        id,
        section: taskType,
        outcome: outcome(),
      }));
      exam = { id: `exam-${it.time}`, items };
      run(
        sitting(
          exam.id,
          items.map((item) => LETTERS[item.outcome]),
        ),
      );
    },
    endExam() {
      if (!exam) return;
      const abandons = roll(5) === 0;
      run(...(abandons ? [abandonExam] : []), submitExam(exam.id, PAPER));
      if (!abandons) it.model.exam(exam.items, it.today());
      exam = undefined;
    },
    wait() {
      // A pupil who is keeping up a streak answers something before the day is over.
      while (it.isKeen && !it.model.days.has(it.today())) it.actions.practise();
      it.time += (1 + roll(18)) * HOUR;
    },
    fly: () => land(pick(ZONES)),
    holiday: () => (it.time += (24 + roll(72)) * HOUR),
    restart: async () => (it.app = await startApp(store)),
    async reset() {
      await it.app.reset();
      it.model = new ReferenceLearner();
      exam = undefined;
    },
  };
  return it;
}

const DAILY = {
  practise: 20,
  review: 28,
  cards: 24,
  essay: 2,
  sitExam: 2,
  endExam: 2,
  wait: 16,
  restart: 5,
};

/** Flights, holidays and resets keep to the last third, so that the long badges can be earned before it. */
const bag = (weights) => Object.entries(weights).flatMap(([name, n]) => Array(n).fill(name));
const [STEADY, UNSTEADY] = [bag(DAILY), bag({ ...DAILY, fly: 6, holiday: 2, reset: 1 })];

function appSays({ app: { tables }, time }) {
  const xp = totalXp(tables.days);
  return {
    xp,
    level: levelAt(xp).number,
    streak: streakOn(tables.days, localDateOf(new Date(time))),
    badges: Object.keys(tables.badges).sort().join(),
    mistakes: Object.entries(tables.mistakes)
      .map(([id, m]) => `${id} ${m.state} ${m.streakCorrect} ${dayNumber(m.dueDate)}`)
      .sort()
      .join(),
  };
}

function modelSays({ model, today }) {
  return {
    xp: model.xp,
    level: model.level(),
    streak: model.streak(today()),
    badges: [...model.badges].sort().join(),
    mistakes: [...model.mistakes]
      .map(([id, m]) => `${id} ${m.rights === 2 ? 'cleared' : 'open'} ${m.rights} ${m.due}`)
      .sort()
      .join(),
  };
}

test('the app agrees with a reference model after each of 4,500 random steps', async () => {
  const dice = fc.sample(fc.noBias(fc.nat()), 10 * STEPS);
  const roll = (sides) => dice.pop() % sides;
  const it = await pupil(roll);
  const seen = {
    actions: new Set(),
    badges: new Set(),
    cleared: 0,
    brokenStreaks: 0,
    flownBack: 0,
  };

  for (let step = 0; step < STEPS; step++) {
    it.isKeen = step < (STEPS * 2) / 3;
    const choices = it.isKeen ? STEADY : UNSTEADY;
    const action = choices[roll(choices.length)];
    it.time += 1000;
    await it.actions[action]();
    await it.app.flush();
    const expected = modelSays(it);
    expect({ step, action, ...appSays(it) }).toEqual({ step, action, ...expected });
    if (action === 'restart') {
      expect(readLog(it.store, 'attempts')).toHaveLength(it.model.attempts);
      expect(readLog(it.store, 'xpEvents').reduce((sum, row) => sum + row[2], 0)).toBe(it.model.xp);
    }

    seen.actions.add(action);
    it.model.badges.forEach((badge) => seen.badges.add(badge));
    seen.cleared = Math.max(seen.cleared, it.model.cleared());
    seen.brokenStreaks += Number(expected.xp > 0 && expected.streak === 0);
    seen.flownBack += Number(it.model.days.has(it.today() + 1));
  }

  expect(seen.actions).toEqual(new Set(Object.keys(it.actions)));
  expect(seen.badges).toEqual(new Set(BADGE_IDS));
  expect(seen.cleared).toBeGreaterThanOrEqual(20);
  expect(seen.brokenStreaks).toBeGreaterThan(0);
  expect(seen.flownBack).toBeGreaterThan(0);
});
