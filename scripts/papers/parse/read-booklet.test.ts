import fc from 'fast-check';

import { BOOKLET, PAPER } from '../testing/samples';
import { readBooklet } from './read-booklet';

const read = (text: string, isChecked = true) => readBooklet(text, PAPER, isChecked);
const whole = read(BOOKLET);
const passage = (name: string) => whole.passages.find(({ id }) => id.endsWith(`-${name}-text`));
const heldIn = (text: string, isChecked = true) =>
  read(text, isChecked)
    .held.map(({ label }) => label)
    .filter((label) => label !== '1.1')
    .join(' ');

function edited(from: string | RegExp, to: string) {
  const text = BOOKLET.replace(from, to);
  expect(text).not.toBe(BOOKLET);
  return text;
}

describe('a whole booklet', () => {
  it('holds back only the picture item', () => {
    expect(whole.held).toEqual([{ label: '1.1', reason: 'its options are pictures' }]);
  });

  it('joins wrapped lines and keeps paragraphs, gaps and the credit', () => {
    expect(passage('8')).toMatchObject({
      title: 'THE GOAT ON THE BUS',
      credit: 'Na podstawie: a story made up for this test paper',
    });
    expect(passage('8')?.text.split('\n')).toEqual([
      expect.stringMatching(/^One rainy .* in our village\. \[1\] So he .* three stops\.$/),
      expect.stringMatching(/^At the market.* \[2\] .* \[3\] .* every evening\.$/),
    ]);
    expect(whole.wording['8.2']?.options?.[1]).toMatch(/through the back door\.$/);
    expect(passage('7.2')?.text).toMatch(/^Ola,\nI have .* I am late .* Sorry!\nKuba$/);
    expect(passage('10')?.text).toMatch(/Możemy tam pójść \[1\]\. Herbata/);
    expect(passage('4')?.text).toMatch(/\n• Everyone needs \[2\] and \[2\]\.$/);
  });

  it('leaves out the instruction, even its last scrap', () => {
    expect(passage('12')?.title).toBe('MY FIRST SNOWMAN');
    expect(passage('12')?.text).toMatch(/^Last winter/);
  });

  it('gives each gap its own dialogue, and takes out cues', () => {
    expect(whole.wording['6.2']).toEqual({
      prompt: "X: When does the ferry leave?\nY: Sorry, I ___. Let's ask at the ticket office.",
      cue: 'know',
    });
    expect(whole.wording['13.2']).toEqual({
      sourceSentence: 'Your rucksack is heavier than mine.',
      prompt: 'My rucksack ___ as yours.',
      cue: 'HEAVY',
    });
  });

  it('puts the shared opening before each matching question', () => {
    expect(whole.wording['9.2']).toMatchObject({
      prompt: 'Which club meets after dark?',
      options: ['STAR CLUB', 'BREAD CLUB', 'RIVER CLUB'],
    });
  });
});

it.each([
  ['Windows line ends', /\n/g, '\r\n'],
  ['blank lines', /\n/g, '\n\n \n'],
  ['hyphens', /–/g, '-'],
  ['long dashes', /–/g, '—'],
  ['no-break spaces', / /g, '\u00a0'],
  ['straight apostrophes', /’/g, "'"],
  ['a footer inside a sentence', 'in our\n', 'in our\nStrona 4 z 8\tOJAP-100-9912\n'],
  ['options under one another', / ([BC]\. (built|have|a few|much|try))/g, '\n$1'],
  ['texts headed in full', /^([ABC])\.$/gm, 'Tekst $1'],
  ['a key word beside its sentence', '\nHEAVY', '\tHEAVY'],
  [
    'numbers above the dialogues',
    /X: 6\.1\.([^]*)X: When([^]*)6\.2\. /,
    '6.1.\nX:$1 \n6.2.\nX: When$2',
  ],
])('reads the same with %s', (_, from, to) => {
  expect(read(edited(from, to))).toEqual(whole);
});

it.each([
  ['a lost option', 'B. Never mind!\n', '', '5.2'],
  ['an extra option', 'C. Bless you!\n', 'C. Bless you!\nD. Cheers!\n', '5.2'],
  ['an extra item', 'C. Bless you!\n', 'C. Bless you!\n5.3. Co powiesz?\n', '5.1 5.2'],
  ['other points', 'Zadanie 5. (0–2)', 'Zadanie 5. (0–3)', '5.1 5.2'],
  ['a lost text', /Ola,\n[^]*?Kuba\n/, '', '7.2'],
  ['a lost number', '7.1. This', 'This', '7.1'],
  ['a lost last option', 'C. live in the building.\n', '', '7.1 7.2'],
  ['a lost gap', '8.2. _____ ', '', '8.1 8.2 8.3'],
  ['a cut option', 'back\ndoor.', 'back', '8.1 8.2 8.3'],
  ['a lost heading', 'Zadanie 12. (0–3)\n', '', '11.1 11.2 11.3 12.1 12.2 12.3'],
  [
    'an unknown stamp',
    'tower every',
    'Kopia ze strony naszej szkoły\ntower every',
    '11.1 11.2 11.3',
  ],
  ['a letter in mid-text', /B\.\n(BREAD CLUB\n.*\n)/, '$1B. ', '9.1 9.2 9.3 9.4'],
  ['a letter below its title', 'B.\nBREAD CLUB\n', 'BREAD CLUB\nB.\n', '9.1 9.2 9.3 9.4'],
  ['a lost opening', 'Which club\n', '', '9.1 9.2 9.3 9.4'],
  ['a text left in a picture', /away! Our[^]*?mug\./, 'away!', '10.1 10.2'],
  ['a footnote', 'a drink?\n', 'a drink?\n* Mug – kubek.\n', '9.4'],
  ['speech bubbles', /^[XY]: /gm, '', '6.1 6.2'],
  ['another given word', '(know)', '(think)', '6.2'],
  ['another word limit', /trzy( wyrazy.\n13)/, 'cztery$1', '13.1 13.2'],
  ['a garbled encoding', 'Sąsiadka', 'SÄ…siadka', '5.2'],
])('holds back just what %s spoils', (_, from, to, labels) => {
  expect(heldIn(edited(from, to))).toBe(labels);
});

it('shows what is said between the neighbouring gaps of one long conversation', () => {
  const { wording } = read(edited('Uzupełnij dialogi', 'Uzupełnij rozmowę'));
  const turns = (label: string) =>
    wording[label]?.prompt.split('\n').map((turn) => turn.slice(0, 7));
  expect(turns('6.1')).toEqual(['X: ___ ', "Y: It's", 'X: When']);
  expect(turns('6.2')).toEqual(["Y: It's", 'X: When', 'Y: Sorr']);
});

it('holds back dialogues that could be divided in two ways', () => {
  expect(heldIn(edited('X: When', 'X: Thanks.\nY: Goodbye.\nX: When'))).toBe('6.1 6.2');
});

it('holds back text in columns until it has been checked', () => {
  const text = edited('Kuba\n', 'Kuba\tOla\n');
  expect([heldIn(text, false), heldIn(text, true)]).toEqual(['7.2', '']);
});

describe('a damaged booklet', () => {
  const lines = BOOKLET.split('\n');
  const place = fc.nat(lines.length - 1);
  const scrap = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom(...lines),
    fc
      .tuple(fc.constantFrom('_', '_ ', 'A. ', '8.1. ', '(', 'X: ', '\t', 'A', '.'), fc.nat(400))
      .map(([piece, times]) => piece.repeat(times)),
  );
  const edits = fc.array(fc.tuple(place, fc.nat(3), fc.array(scrap, { maxLength: 2 })));

  it('never crashes the parser, and what comes through fits the key', () => {
    fc.assert(
      fc.property(edits, (changes) => {
        const damaged = [...lines];
        changes.forEach(([at, cut, scraps]) => damaged.splice(at, cut, ...scraps));
        const { wording, passages, held } = read(damaged.join('\n'));

        for (const { items, letters } of PAPER.tasks) {
          for (const { label } of items) {
            const own = wording[label];
            expect(held.some((item) => item.label === label)).toBe(!own);
            if (!own) continue;
            expect(own.options?.length).toBe(letters?.length);
            const text = passages.find(({ id }) => id === own.passageId)?.text;
            if (own.gap) expect(text).toContain(`[${own.gap}]`);
            else if (!letters) expect(own.prompt.split('___')).toHaveLength(2);
          }
        }
      }),
    );
  });

  it('never shows other options when a line is lost', () => {
    lines.forEach((_, at) => {
      const { wording } = read(lines.filter((_line, index) => index !== at).join('\n'));
      for (const [label, { options }] of Object.entries(wording)) {
        if (!label.startsWith('9.')) expect(options).toEqual(whole.wording[label]?.options);
      }
    });
  });
});
