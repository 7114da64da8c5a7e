import { letterAt } from '@/domain/letters';
import { modelAnswers } from '@/domain/matching/match';
import type { ChoiceExercise, Exercise, Passage, TypedExercise } from '@/types/content';
import { groupByPassage, type Group } from './exercise-groups';
import { wholePrompt, wholeText } from './shown';

/** Markup that is safe as it stands. Any plain string is text, and gets escaped. */
interface Html {
  markup: string;
}

type Child = Html | string | undefined;

const STYLE = `
  body { font: 11pt/1.4 Georgia, serif; max-width: 46em; margin: 2em auto; padding: 0 1em }
  h1, h2, header { font-family: system-ui, sans-serif }
  h2 { margin-top: 2em; break-after: avoid }
  section { border-top: 1px solid silver; padding: .5em 0 }
  article { break-inside: avoid; margin: .5em 0 }
  header { font-size: 8.5pt; color: dimgray }
  p, ul, blockquote { margin: .25em 0; white-space: pre-line }
  ul { list-style: none; padding-left: 1.2em }
  blockquote { border-left: 3px solid silver; padding-left: .9em; break-inside: avoid }
  @page { margin: 18mm }
  @media print { body { margin: 0; max-width: none } }`;

function tag(name: string, ...children: Child[]): Html {
  const escape = (text = ''): string =>
    text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  const inside = children.map((child) =>
    typeof child === 'object' ? child.markup : escape(child),
  );
  return { markup: `<${name}>${inside.join('')}</${name}>` };
}

function choiceKey({ options, answers: [key] }: ChoiceExercise): Html[] {
  return options.flatMap((option, index) => {
    const line = `${letterAt(index)}. ${option}`;
    if (letterAt(index) === key) return [tag('li', tag('strong', `${line} ✓`))];
    return option ? [tag('li', line)] : [];
  });
}

function typedKey(item: TypedExercise): Html[] {
  return [
    tag('li', tag('strong', `✓ ${modelAnswers(item).join(' | ')}`)),
    ...(item.rareAnswers
      ? [tag('li', tag('small', `Also accepted: ${item.rareAnswers.join(' | ')}`))]
      : []),
    ...(item.wrongAnswers ?? []).map(({ answer, why }) =>
      tag('li', '✗ ', tag('s', answer), why && ` ${why}`),
    ),
  ];
}

function article(item: Exercise): Html {
  const { id, form, skill, theme, difficulty } = item;
  const limit = item.kind === 'typed' && item.maxWords && `up to ${item.maxWords} words`;
  const labels = [id, form, skill, theme, difficulty && `difficulty ${difficulty}`, limit];
  return tag(
    'article',
    tag('header', labels.filter(Boolean).join(' · ')),
    tag('p', wholePrompt(item)),
    tag('ul', ...(item.kind === 'choice' ? choiceKey(item) : typedKey(item))),
    tag('p', tag('em', item.explanation)),
  );
}

function section({ passage, items }: Group): Html {
  return tag('section', passage && tag('blockquote', wholeText(passage)), ...items.map(article));
}

export function reviewPage(items: Exercise[], passages: Passage[]): string {
  const title = 'Exam Practice Trainer: items for review';
  const types = [...new Set(items.map((item) => item.taskType))].sort((a, b) => a - b);
  const chapters = types.flatMap((type) => {
    const ofType = items.filter((item) => item.taskType === type);
    const heading = tag('h2', `Task ${type} (${ofType.length} items)`);
    return [heading, ...groupByPassage(ofType, passages).map(section)];
  });
  const head = tag(
    'head',
    { markup: '<meta charset="utf-8">' },
    tag('title', title),
    tag('style', { markup: STYLE }),
  );
  const guide = `${items.length} items. ✓ marks the key, and ✗ a typical mistake. Quote an item's id when you report a fault.`;
  const body = tag('body', tag('h1', title), tag('p', guide), ...chapters);
  return `<!doctype html>\n<html lang="en">${head.markup}${body.markup}</html>\n`;
}
