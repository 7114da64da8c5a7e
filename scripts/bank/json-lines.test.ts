import fc from 'fast-check';
import { z } from 'zod';
import { parseJsonLines } from './json-lines';

const values = fc.array(fc.string({ unit: 'grapheme' }));

test('line endings and blank lines change nothing', () => {
  fc.assert(
    fc.property(values, fc.constantFrom('\n', '\r\n', '\r\n \r\n'), (written, lineBreak) => {
      const text = written.map((value) => JSON.stringify(value) + lineBreak).join('');
      expect(parseJsonLines('input', text, z.string())).toEqual(written);
    }),
  );
});

test('a bad line is named by its number, blank lines counted', () => {
  fc.assert(
    fc.property(values, fc.constantFrom('{"a":', '7'), (written, bad) => {
      const text = [...written.map((value) => JSON.stringify(value)), '', bad].join('\n');
      expect(() => parseJsonLines('input', text, z.string())).toThrow(
        `input, line ${written.length + 2}: `,
      );
    }),
  );
});
