import { faultsIn, type Rule } from './rule';

export const passageGaps: Rule = ({ passages, items }) =>
  faultsIn(passages, ({ path, id, text }) => {
    const found = text.match(/\[\d+\]/g)?.join(' ') ?? '';
    const needed = items
      .filter((item) => item.path === path && item.passageId === id && item.gap)
      .map((item) => `[${item.gap}]`)
      .join(' ');
    return [
      found !== needed &&
        `the text's gaps are ${found || 'none'}, but its items need ${needed || 'none'}`,
    ];
  });
