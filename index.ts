import { registerRootComponent } from 'expo';
import { App } from './App';
import { watchReminder } from './store/settings-reminder';
import { startWidget } from './widget/start';

registerRootComponent(App);
watchReminder();
// Android also runs this file to draw the widget while the app is closed, without mounting App.
startWidget();
