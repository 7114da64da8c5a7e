import { exported } from './commands/export';
import { countItems } from './commands/stats';
import { choice, gap, passage, typed } from './fixtures/sample';
import { reviewPage } from './review-page';

test('an exported typed item is complete, with all that is accepted', () => {
  const item = typed({
    sourceSentence: 'Ola hates tea.',
    prompt: 'Ola ___ tea.',
    cue: 'LIKE',
    answers: ["doesn't like"],
    alsoAccepted: ["doesn't likee"],
  });
  expect(exported(item)).toMatchObject({
    prompt: 'Ola hates tea.\nOla ___ (LIKE) tea.',
    answers: ["doesn't like", 'does not like', "doesn't likee", 'does not likee'],
    maxWords: 4,
  });
});

test('rare answers are exported in both forms, and listed apart for the teacher', () => {
  const item = typed({ answers: ['will tidy'], rareAnswers: ["'ll just tidy"] });
  expect(exported(item).answers).toEqual(['will tidy', "'ll just tidy", 'will just tidy']);
  expect(reviewPage([item], [])).toContain('Also accepted: &#39;ll just tidy');
});

test('an export leaves out a full form that the item refuses', () => {
  const item = typed({ answers: ["isn't there"], wrongAnswers: [{ answer: 'is not there' }] });
  expect(exported(item).answers).toEqual(["isn't there"]);
});

test('an exported passage has its lettered sections', () => {
  const sections = [{ title: 'Ola', text: 'I ski.' }, { text: 'I row.' }];
  const item = choice({ options: ['Ola', ''] });
  expect(exported(item, passage({ title: 'Sport', text: '', sections }))).toMatchObject({
    passage: 'Sport\nA. Ola\nI ski.\nB. I row.',
    options: ['Ola', 'I row.'],
    answers: ['B'],
  });
});

test('an exported answer sheet says where its item is printed', () => {
  const place = { paperId: '2025-main', label: '5.1', pages: [6] };
  const item = choice({ source: 'exam', year: 2025, session: 'main', place, needsBooklet: true });
  expect(exported(item)).toMatchObject({
    prompt: 'Item 5.1 of the 2025 main paper, page 6',
    label: '5.1',
    needsBooklet: true,
  });
});

test('the counts keep original and exam items apart', () => {
  const rows = countItems([typed(), choice(), choice({ source: 'exam', theme: undefined })]);
  expect(rows.map((row) => row.replace(/ +/g, ' '))).toEqual(
    expect.arrayContaining(['5 1 1 2', '13 1 0 1', 'future 2 1 3', 'home 2 0 2', 'exam 0 1 1']),
  );
});

test('the review page shows keys and explanations, and a passage once', () => {
  const page = reviewPage([typed(), gap(1, 'A'), gap(2, 'B')], [passage()]);
  expect(page).toContain('<strong>✓ will tidy</strong>');
  expect(page).toContain('<strong>B. all ✓</strong>');
  expect(page).toContain('Mowa o przyszłości.');
  expect(page.split('Our cat sleeps')).toHaveLength(2);
});

test('the review page escapes all text', () => {
  const text = '<img src=x> &';
  const wrongAnswers = [{ answer: text, why: text }];
  const page = reviewPage(
    [
      typed({
        id: text,
        prompt: text,
        cue: text,
        answers: [text],
        wrongAnswers,
        explanation: text,
      }),
      choice({ options: [text, text], passageId: 'text' }),
    ],
    [passage({ title: text, text })],
  );
  expect(page).not.toContain('<img');
  expect(page).toContain('&#60;img src=x&#62; &#38;');
});
