import { run } from './run';

// Without --go, Expo would look for a development build, which only the widget needs.
const args = process.argv.slice(2);
run('expo', ['start', ...(args.includes('--dev-client') ? [] : ['--go']), ...args], {
  EXPO_NO_TELEMETRY: '1',
});
