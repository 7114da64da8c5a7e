import { KEY_PREFIX } from './format';

/** After a reload, the old page may hold the lock for a moment. That is not another tab. */
const HANDOVER_MS = 400;

let granted: Promise<void> | undefined;

/** Resolves once this tab holds the lock, which it then keeps until it is closed. */
export function becomeSoleWriter(onWait: () => void): Promise<void> {
  granted ??= new Promise((resolve, reject) => {
    const waiting = setTimeout(onWait, HANDOVER_MS);
    const hold = (): Promise<never> => {
      clearTimeout(waiting);
      resolve();
      return new Promise(() => undefined);
    };
    navigator.locks.request(KEY_PREFIX, hold).catch(reject);
  });
  return granted;
}
