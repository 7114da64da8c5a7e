import { findFaults } from '../find-faults';
import { readMaterial } from '../material';
import { readPath, type Command } from './command';

export const check: Command = async (args) => {
  const { material, unreadable } = await readMaterial(readPath(args));
  const faults = [...unreadable.flatMap((fault) => fault.split('\n')), ...findFaults(material)];
  if (material.items.length + faults.length === 0) faults.push('There are no items to check.');
  const summary = `Items checked: ${material.items.length}. Faults: ${faults.length}.`;
  return { lines: [...faults, summary], failed: faults.length > 0 };
};
