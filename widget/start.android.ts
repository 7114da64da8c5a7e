import { isRunningInExpoGo } from 'expo';

/** Expo Go lacks the widget's native module, and merely importing the library can throw there. */
export function startWidget(): void {
  if (isRunningInExpoGo()) return;
  // An `import()` would register the handler too late for the task that started the app.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  (require('./connect') as typeof import('./connect')).connectWidget();
}
