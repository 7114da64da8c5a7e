import { existsSync } from 'node:fs';
import config from '@/app.json';
import { changeSettings } from '@/domain/settings';
import { earnXp } from '@/domain/xp';
import { KEYS } from '@/services/storage/format';
import { fakeStorage } from '@/test-support/fake-storage';

const [, { widgets, fonts }] = config.expo.plugins.find(
  ([name]) => name === 'react-native-android-widget',
);
const placed = { widgetName: widgets[0].name, widgetId: 7, width: 150, height: 60 };

const THREE_DAYS = { '2027-05-08': { xp: 40 }, '2027-05-09': { xp: 40 }, '2027-05-10': { xp: 10 } };

let drawn, disk;

/** Runs the app's entry code. Only the library's native half, the disk and the clock are fakes. */
function launch(day, { expoGo = false } = {}) {
  jest.resetModules();
  jest.setSystemTime(new Date(`${day}T12:00:00`));
  jest.doMock('expo', () => ({ isRunningInExpoGo: () => expoGo }));
  jest.doMock('@react-native-async-storage/async-storage', () => disk);
  jest.doMock('react-native-android-widget/lib/commonjs/AndroidWidget', () => {
    if (expoGo) throw new Error("'AndroidWidget' could not be found.");
    return {
      AndroidWidget: {
        getWidgetInfo: async (name) => (name === placed.widgetName ? [placed] : []),
        drawWidgetById: (picture) => drawn.push(picture),
      },
    };
  });
  const register = jest.spyOn(
    jest.requireActual('react-native').AppRegistry,
    'registerHeadlessTask',
  );
  jest.requireActual('./start.android').startWidget();
  return {
    register,
    store: jest.requireActual('@/store/progress-store'),
    launcherAsks: (widgetAction = 'WIDGET_UPDATE') =>
      register.mock.lastCall[1]()({ ...placed, widgetAction }),
  };
}

const nodesOf = (node) => [node, ...node.children.flatMap(nodesOf)];

async function shown() {
  await jest.advanceTimersByTimeAsync(0);
  return nodesOf(drawn.at(-1).light).flatMap(({ props }) => props.text ?? []);
}

beforeEach(() => {
  jest.useFakeTimers();
  drawn = [];
  disk = fakeStorage({ [KEYS.table('days')]: JSON.stringify(THREE_DAYS) });
});

test.each([
  ['2027-05-10', '3 days'],
  ['2027-05-11', '3 days'],
  ['2027-05-12', '0 days'],
])('a streak of 3 to 10 May, drawn on %s with the app closed, shows %s', async (day, streak) => {
  await launch(day).launcherAsks();
  expect(await shown()).toEqual([streak, 'Level 1']);
  expect(disk.written).toEqual([]);
});

test('acceptance 11: after two idle days, opening the app takes the widget to 0', async () => {
  await launch('2027-05-10').launcherAsks('WIDGET_ADDED');
  expect(await shown()).toEqual(['3 days', 'Level 1']);
  await launch('2027-05-13').store.loadProgress();
  expect(await shown()).toEqual(['0 days', 'Level 1']);
});

test('it follows XP, the language and a reset, and the closed app draws the same', async () => {
  const { store } = launch('2027-05-11');
  await store.loadProgress();
  store.commit(earnXp(10, 'practice'));
  expect(await shown()).toEqual(['4 days', 'Level 2']);
  store.commit(changeSettings({ language: 'pl' }));
  expect(await shown()).toEqual(['4 dni', 'Poziom 2']);

  drawn = [];
  const again = launch('2027-05-11');
  await again.launcherAsks();
  expect(await shown()).toEqual(['4 dni', 'Poziom 2']);
  await again.store.loadProgress();
  await jest.requireActual('@/store/settings-reset').resetEverything();
  expect(await shown()).toEqual(['0 days', 'Level 1']);
});

test.each([
  ['a failed read', () => (disk.failingReads = Infinity)],
  ['a damaged value', () => disk.values.set(KEYS.table('days'), '{"2027-05')],
  ['a newer format', () => disk.values.set(KEYS.format, '999')],
])('after %s it shows no figures and writes nothing', async (_, spoil) => {
  spoil();
  const { launcherAsks, store } = launch('2027-05-10');
  await launcherAsks();
  await store.loadProgress();
  expect(await shown()).toEqual(['Tap to see your streak']);
  expect(disk.written).toEqual([]);
});

test('the whole tile is a labelled link to Home, in a font that the build includes', async () => {
  await launch('2027-05-10').launcherAsks();
  const [{ light, dark }] = drawn;
  for (const tile of [light, dark]) {
    expect(tile.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `${config.expo.scheme}://home` },
      accessibilityLabel: 'Streak: 3 days. Level 1',
    });
  }
  expect(dark.props.backgroundColor).not.toBe(light.props.backgroundColor);
  const { fontFamily } = nodesOf(light).at(-1).props;
  expect(fonts.filter(existsSync)).toEqual([expect.stringContaining(`/${fontFamily}.ttf`)]);
});

test('in Expo Go the library is never loaded', () => {
  expect(launch('2027-05-10', { expoGo: true }).register).not.toHaveBeenCalled();
});
