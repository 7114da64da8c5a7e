import type { z } from 'zod';
import { FileFault, readJson } from '../read-text';

/** Names a place in a file by the id of the item that holds it, then the field. */
function describePlace(value: unknown, path: PropertyKey[]): string {
  let place: string[] = [];
  let node = value as Record<PropertyKey, unknown> | undefined;
  for (const step of path) {
    node = node?.[step] as typeof node;
    place = typeof node?.id === 'string' ? [node.id] : [...place, String(step)];
  }
  return place.join(' ');
}

/** Reads a JSON file of a known shape. The fault has a line for each thing that is wrong. */
export function readChecked<T>(path: string, schema: z.ZodType<T>): T {
  const value = readJson(path);
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) =>
    [path, describePlace(value, issue.path), issue.message].filter(Boolean).join(': '),
  );
  throw new FileFault(lines.join('\n'));
}
