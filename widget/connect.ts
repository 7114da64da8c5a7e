import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import type { Tables } from '@/domain/rows/tables';
import { now } from '@/services/clock';
import { readProgress } from '@/services/storage/read';
import { useProgressStore } from '@/store/progress-store';
import { useToday } from '@/store/today-store';
import { drawWidget } from './draw';

/** As in app.json. */
const WIDGET_NAME = 'Streak';

/** An open app is ahead of the disk. A closed one is only read: loading it could write. */
async function currentTables(): Promise<Tables | undefined> {
  const { status, tables } = useProgressStore.getState();
  if (status === 'ready') return tables;
  const reading = await readProgress(AsyncStorage).catch(() => undefined);
  return reading?.status === 'ready' ? reading.tables : undefined;
}

function refresh(): void {
  requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: async () => drawWidget(await currentTables(), now()),
    // The launcher's timer draws it again, so a refusal need not disturb the learner.
  }).catch(() => undefined);
}

/** Answers the launcher, and redraws after loading, each XP event, a reset and a new language or day. */
export function connectWidget(): void {
  registerWidgetTaskHandler(async ({ renderWidget }) =>
    renderWidget(drawWidget(await currentTables(), now())),
  );
  useProgressStore.subscribe(({ tables }, { tables: before }) => {
    if (tables.days !== before.days || tables.settings !== before.settings) refresh();
  });
  useToday.subscribe(refresh);
}
