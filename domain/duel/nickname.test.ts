import fc from 'fast-check';
import { charactersOf, nicknameFault, nicknameFrom } from './nickname';

const SIGNS = ['a', 'Ż', 'z\u0307', 'q\u0301', '7', '$', '😀', '👍🏽', '❤️', '🇵🇱', '1️⃣', '👨‍👩‍👧‍👦', '🏳️‍🌈'];

test('a letter with its accent, a flag or a joined emoji is one character', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...SIGNS), { minLength: 1, maxLength: 20, size: 'max' }),
      (signs) => {
        const typed = ` ${signs.join('')}  `;
        expect(charactersOf(typed)).toEqual(signs.map((sign) => sign.normalize('NFC')));
        expect(nicknameFault(typed)).toBe(signs.length > 12 ? 'long' : undefined);
      },
    ),
  );
});

test.each(['', '   ', '\u200b', '\u00a0\t', '\u3164', ' \u200d '])('%j is blank', (typed) => {
  expect(nicknameFault(typed)).toBe('blank');
});

test('spaces are trimmed and collapsed, and invisible characters dropped', () => {
  expect(nicknameFrom('  Ola \u200b  \u202eK ')).toBe('Ola K');
});

test('the two players need different nicknames', () => {
  expect(nicknameFault('ola ', 'Ola')).toBe('taken');
  expect(nicknameFault('Ola 2', 'Ola')).toBeUndefined();
});
