const REST_DAYS = { 1: 0, 2: 1, 3: 3, 4: 7, 5: 14 };

/**
 * The rules of scoring once more, as plainly as they can be put. It imports nothing, so that it cannot
 * share a fault with the app. A day is a whole number, and `today` is given with each action.
 */
export class ReferenceLearner {
  xp = 0;
  days = new Set();
  badges = new Set();
  mistakes = new Map();
  cards = new Map();
  paidEssays = new Set();
  attempts = 0;
  bestExam = 0;
  hadPerfectSection = false;

  level() {
    let level = 1;
    while (this.xp >= 50 * level * (level + 1)) level++;
    return level;
  }

  /** After a flight west, the last learning day can be tomorrow. */
  streak(today) {
    const runTo = (day) => (this.days.has(day) ? 1 + runTo(day - 1) : 0);
    return Math.max(runTo(today - 1), runTo(today), runTo(today + 1));
  }

  cleared() {
    return [...this.mistakes.values()].filter(({ rights }) => rights === 2).length;
  }

  due(today) {
    return [...this.mistakes].filter(([, m]) => m.rights < 2 && m.due <= today).map(([id]) => id);
  }

  earn(xp, today) {
    if (xp === 0) return;
    this.xp += xp;
    this.days.add(today);
    const earned = {
      firstExercise: this.attempts > 0,
      streak7: this.streak(today) >= 7,
      streak30: this.streak(today) >= 30,
      streak100: this.streak(today) >= 100,
      perfectSection: this.hadPerfectSection,
      exam80: this.bestExam >= 80,
      cards100: [...this.cards.values()].filter(({ box }) => box === 5).length >= 100,
      mistakes20: this.cleared() >= 20,
    };
    for (const badge in earned) if (earned[badge]) this.badges.add(badge);
  }

  attempt(id, isRight, today) {
    this.attempts++;
    if (!isRight) this.mistakes.set(id, { rights: 0, due: today + 1 });
  }

  answer(id, outcome, mode, today) {
    if (outcome === 'right' && mode === 'review' && this.due(today).includes(id)) {
      this.mistakes.set(id, { rights: this.mistakes.get(id).rights + 1, due: today + 1 });
    }
    this.attempt(id, outcome === 'right', today);
    this.earn({ right: 10, wrong: 2, skipped: 0 }[outcome], today);
  }

  card(id, known, today) {
    const card = this.cards.get(id) ?? { box: 1, due: today };
    if (card.due > today) return;
    const box = known ? Math.min(5, card.box + 1) : 1;
    this.cards.set(id, { box, due: today + REST_DAYS[box] });
    if (known) this.earn(5, today);
  }

  essay(id, allTicked, today) {
    if (!allTicked || this.paidEssays.has(id)) return;
    this.paidEssays.add(id);
    this.earn(30, today);
  }

  /** Each item is `{ id, section, outcome }`, where the outcome is right, wrong or blank. */
  exam(items, today) {
    const isRight = ({ outcome }) => outcome === 'right';
    for (const item of items) {
      if (item.outcome !== 'blank') this.attempt(item.id, isRight(item), today);
    }
    this.hadPerfectSection ||= items.some(({ section }) =>
      items.filter((item) => item.section === section).every(isRight),
    );
    const score = Math.round((100 * items.filter(isRight).length) / items.length);
    this.bestExam = Math.max(this.bestExam, score);
    this.earn(score, today);
  }
}
