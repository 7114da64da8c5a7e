import type { Exercise } from '@/types/content';
import { loadContent } from '../../content/load-content';
import { readOptions, type Command } from './command';

function table(heading: string, items: Exercise[], field: keyof Exercise): string[] {
  const labels = items.map((item) => String(item[field] ?? '(none)'));
  const row = (label: string, ...cells: (string | number)[]): string =>
    label.padEnd(22) + cells.map((cell) => String(cell).padStart(10)).join('');
  const rows = [...new Set(labels)]
    .sort((a, b) => a.localeCompare(b, 'en', { numeric: true }))
    .map((label) => {
      const having = items.filter((_, index) => labels[index] === label);
      const original = having.filter((item) => item.source === 'original').length;
      return row(label, original, having.length - original, having.length);
    });
  return [row(heading, 'original', 'exam', 'all'), ...rows, ''];
}

export function countItems(items: Exercise[]): string[] {
  return [
    ...table('By type', items, 'taskType'),
    ...table('By form', items, 'form'),
    ...table('By skill', items, 'skill'),
    ...table('By theme', items, 'theme'),
    ...table('By difficulty', items, 'difficulty'),
    ...table('By source', items, 'source'),
    `Items: ${items.length}`,
  ];
}

export const stats: Command = (args) => {
  readOptions(args, {});
  return { lines: countItems(loadContent().exercises) };
};
