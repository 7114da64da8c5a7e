import { pageLines, withoutStamps } from './page-lines';

const run = (text: string, x: number, y: number, fontSize = 10) => ({
  text,
  x,
  y,
  fontSize,
  width: (text.length * fontSize) / 2,
});

it('orders runs by their place, and joins the pieces of a word', () => {
  const runs = [run('below', 0, 30), run('ż', 10, 10), run('mo', 0, 10), run('e być', 15, 10.4)];
  expect(pageLines(runs)).toEqual(['może być', 'below']);
});

it('keeps a superscript on its line, and marks a second column with a tab', () => {
  const runs = [run('29', 0, 10), run('th', 10, 6.5, 6), run('May', 19, 10), run('£5', 200, 10)];
  expect(pageLines(runs)).toEqual(['29th May\t£5']);
});

it('drops a line that is on every page, unless it names the paper', () => {
  const pages = ['one', 'two', 'three', 'four'].map((line) => [line, 'A MIRROR', 'OJAP-100-9912']);
  expect(withoutStamps(pages)[1]).toEqual(['two', 'OJAP-100-9912']);
});
