import { writeFileSync } from 'node:fs';
import { FileFault } from '../../read-text';
import { describeFault } from '../find-faults';
import { readMaterial, type Material } from '../material';
import { RELEASED_FILE, type Released } from '../released';
import { fingerprinted, releasedIds } from '../rules/released-ids';
import { uniqueIds } from '../rules/unique-ids';
import { readOptions, type Command } from './command';

/** The record after a release. It refuses any drop or reuse that the author has not named. */
export function nextRecord(material: Material, retire: string[], rewrite: string[]): Released {
  const { ids, retired } = material.released;
  const current = new Map(fingerprinted(material).map(({ id, print }) => [id, print]));
  const named = [...retire, ...rewrite];
  const recorded = Object.entries(ids);
  const unnamed = {
    ids: Object.fromEntries(recorded.filter(([id]) => !named.includes(id))),
    retired,
  };
  const faults = [
    ...named.filter((id) => !Object.hasOwn(ids, id)).map((id) => `${id} is not a released id.`),
    ...retire.filter((id) => current.has(id)).map((id) => `Delete ${id} before you retire it.`),
    ...rewrite.filter((id) => !current.has(id)).map((id) => `No item has the id ${id}.`),
    ...[...uniqueIds(material), ...releasedIds({ ...material, released: unnamed })].map(
      describeFault,
    ),
  ];
  if (faults.length > 0) throw new FileFault(faults.join('\n'));
  return {
    ids: Object.fromEntries([...current].sort()),
    retired: { ...retired, ...Object.fromEntries(recorded.filter(([id]) => retire.includes(id))) },
  };
}

export const release: Command = async (args) => {
  const list = { type: 'string', multiple: true } as const;
  const { retire = [], rewrite = [] } = readOptions(args, { retire: list, rewrite: list });
  const { material, unreadable } = await readMaterial();
  if (unreadable.length > 0) throw new FileFault(unreadable.join('\n'));
  const record = nextRecord(material, retire, rewrite);
  writeFileSync(RELEASED_FILE, `${JSON.stringify(record, null, 2)}\n`);
  return { lines: [`Recorded ${Object.keys(record.ids).length} ids in ${RELEASED_FILE}.`] };
};
