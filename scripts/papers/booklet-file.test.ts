import { join } from 'node:path';

import { readBookletFile } from './booklet-file';
import type { PaperKey } from './catalogue';
import { draftOf } from './draft';
import { BOOKLET, folderWith, PAPER } from './testing/samples';

const KNOWN_PDF = 'a'.repeat(64);
const OTHER_PDF = 'b'.repeat(64);

/** The test paper as if it were in the catalogue, with 7.2 printed side by side. */
const paper: PaperKey = JSON.parse(
  JSON.stringify({ ...PAPER, form: 'OJAP-100-9912', bookletSha256: KNOWN_PDF }).replace(
    '"label":"7.2"',
    '$&,"layout":"side-by-side"',
  ),
);

const read = (text: string, name = '2099-trial.txt') =>
  readBookletFile(join(folderWith({ [name]: text }), name), [paper]);
const heldIn = (text: string) => read(text).held.map(({ label }) => label);

describe('trust', () => {
  it("takes the owner's own text as checked", () => {
    expect(heldIn(BOOKLET)).toEqual(['1.1']);
  });

  it("takes the catalogue's PDF at once, but for what stands side by side", () => {
    const draft = draftOf(BOOKLET, KNOWN_PDF, paper);
    expect(heldIn(draft)).toEqual(['1.1', '7.2']);
    expect(heldIn(draft.replace('checked: no', 'checked: Tak'))).toEqual(['1.1']);
  });

  it('holds back any other PDF until its version is confirmed', () => {
    const draft = draftOf(BOOKLET, OTHER_PDF, paper);
    expect(read(draft).wording).toEqual({});
    expect(read(draft.replace('checked: no', 'checked: yes')).wording).toEqual({});
    expect(read(draft.replace(/.*confirmed: no/, '')).wording).toEqual({});
    expect(heldIn(draft.replace('confirmed: no', 'confirmed: yes'))).toEqual(['1.1', '7.2']);
  });
});

describe('telling the paper', () => {
  it('goes by the form code or the hash before the name', () => {
    expect(read(`${BOOKLET}OJAP-100-9912`, '2025-main.txt').paper).toBe(paper);
    expect(read(draftOf(BOOKLET, KNOWN_PDF, paper), 'download.txt').paper).toBe(paper);
  });

  it.each([
    ['another subject', `${BOOKLET}ONAP-100-9912`, '2099-trial.txt', /another exam \(ONAP/],
    ['an adapted form', `${BOOKLET}OJAP-200-9912`, '2099-trial.txt', /another exam/],
    ['an unknown code', `${BOOKLET}OJAP-100-9906`, '2099-trial.txt', /lacks OJAP-100-9906/],
    ['two papers', `${BOOKLET}OJAP-100-9912 OJAP-100-9906`, 'both.txt', /several papers/],
    ['version Y', `${BOOKLET}OJAP-100-9912`, 'OJAP-100-Y-9912.txt', /version Y/],
    ['no code or name', BOOKLET, 'booklet.txt', /name it like/],
    ['no tasks', 'A shopping list', '2099-trial.txt', /no tasks/],
    ['a wrong name', BOOKLET.replace(/\((whose|know)\)/g, '(go)'), '2099-trial.txt', /do not fit/],
    ['an endless text', BOOKLET.repeat(50), '2099-trial.txt', /too long/],
  ])('refuses %s', (_, text, name, message) => {
    expect(() => read(text, name)).toThrow(message);
  });
});
