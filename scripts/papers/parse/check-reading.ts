import type { TaskKey } from '../catalogue';
import { TASK_HEADING } from './find-task';
import { leadingLetter } from './options';
import { LABEL, quote, Unreadable, type Reading } from './printed-task';
import { isPolish } from './prose';

function linesOf(texts: (string | undefined)[]): string[] {
  return texts.flatMap((text) => text?.split('\n') ?? []);
}

function refuse(lines: string[], isFaulty: (line: string) => unknown, fault: string): void {
  const line = lines.find(isFaulty);
  if (line !== undefined) throw new Unreadable(`${fault} in ${quote(line)}`);
}

/** The last net: whatever a reader took for wording must hold nothing of another item or the page. */
export function checkReading({ form, letters }: TaskKey, { wording, passage }: Reading): void {
  const prompt = linesOf([wording.prompt]);
  const rest = linesOf([
    wording.sourceSentence,
    ...(wording.options ?? []),
    ...[passage ?? {}, ...(passage?.sections ?? [])].flatMap(
      ({ title, text }: { title?: string; text?: string }) => [title, text],
    ),
  ]);
  const all = [...prompt, ...rest];

  refuse(all, (line) => LABEL.test(line), "another item's number");
  refuse(all, (line) => leadingLetter(line) ?? TASK_HEADING.test(line), 'part of another item');
  refuse(letters ? all : rest, (line) => line.includes('__'), 'a gap that the key lacks');
  refuse(all, (line) => /\uFFFD|â€|Ĺ[‚›Ľ„]|Ä[…™‡]/.test(line), 'unreadable characters');
  refuse(prompt, (line) => line.includes(' *'), 'a footnote');
  if (form !== 'polish-gaps') {
    const english = form === 'situation' ? rest : all;
    // A footnote glosses a hard word in Polish.
    refuse(english, (line) => !line.startsWith('*') && isPolish(line), 'stray Polish');
  }
}
