import { listOf, text } from '@/domain/rows/shape';
import { encode, KEYS, type KeyValueStore } from './format';

/** Android cannot read back more than about 2 MB, and a UTF-16 unit takes up to three bytes. */
const PART_LENGTH = 600_000;

/** JSON allows it nowhere, so a value with a part missing can never pass for a whole one. */
const MISSING_PART = '\u001a';

const INDEX_START = '{"parts":[';

/** A cut inside an emoji would leave two halves that UTF-8 cannot hold. */
function cut(value: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end = 0; start < value.length; start = end) {
    end = start + PART_LENGTH;
    if ((value.codePointAt(end - 1) ?? 0) > 0xffff) end--;
    parts.push(value.slice(start, end));
  }
  return parts;
}

export function parse(raw: string): unknown {
  try {
    return JSON.parse(raw);
  } catch {
    return undefined;
  }
}

function partKeysIn(raw: string): string[] | undefined {
  if (!raw.startsWith(INDEX_START)) return undefined;
  const keys = (parse(raw) as { parts: unknown } | undefined)?.parts;
  return listOf(text)(keys) ? (keys as string[]) : undefined;
}

/** Stores a value of any length. A long one goes into parts, and its own key lists them. */
export class LongValues {
  /** The keys that are known to have parts. */
  readonly split: Set<string>;

  constructor(
    private readonly store: KeyValueStore,
    split: string[] = [],
  ) {
    this.split = new Set(split);
  }

  async get(key: string): Promise<string | null> {
    const raw = await this.store.getItem(key);
    const partKeys = raw === null ? undefined : partKeysIn(raw);
    if (!partKeys) return raw;
    this.split.add(key);
    const parts = await Promise.all(partKeys.map((partKey) => this.store.getItem(partKey)));
    return parts.map((part) => part ?? MISSING_PART).join('');
  }

  /** The old parts stand until the key points at the new ones, so a kill leaves one whole value. */
  async set(key: string, value: string): Promise<void> {
    if (value.length <= PART_LENGTH && !this.split.has(key)) return this.store.setItem(key, value);
    this.split.add(key);
    const inUse = partKeysIn((await this.store.getItem(key)) ?? '') ?? [];
    const side = inUse[0] === KEYS.part(key, 'a0') ? 'b' : 'a';
    const parts: string[] = [];
    for (const part of value.length > PART_LENGTH ? cut(value) : []) {
      const partKey = KEYS.part(key, `${side}${parts.length}`);
      await this.store.setItem(partKey, part);
      parts.push(partKey);
    }
    await this.store.setItem(key, parts.length > 0 ? encode({ parts }) : value);
    const keys = await this.store.getAllKeys();
    const stale = keys.filter((old) => old.startsWith(KEYS.part(key, '')) && !parts.includes(old));
    if (stale.length > 0) await this.store.multiRemove(stale);
    if (parts.length === 0) this.split.delete(key);
  }
}
