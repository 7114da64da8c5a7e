import type { ComponentType } from 'react';
import { create } from 'zustand';
import { Trouble } from '@/components/app/Trouble';
import type { LATER_SCREENS } from './later-screens';

type Screens = typeof LATER_SCREENS;

const WARM_UP_AFTER_MS = 500;

const useLater = create<{ screens?: Screens; failed?: boolean }>(() => ({}));

/** In a browser this is a second script, fetched at once so that the app then works offline. */
export function loadLaterScreens(): void {
  import('./later-screens').then(
    ({ LATER_SCREENS: screens, warmUp }) => {
      useLater.setState({ screens, failed: false });
      setTimeout(warmUp, WARM_UP_AFTER_MS);
    },
    () => useLater.setState({ failed: true }),
  );
}

/** React.lazy would suspend even once the screens are loaded, and React then waits 300 ms. */
export function later(name: keyof Screens): ComponentType {
  return function Later(props: object) {
    const { screens, failed } = useLater();
    if (!screens) return failed ? <Trouble kind="screen" onRetry={loadLaterScreens} /> : null;
    const Screen = screens[name] as ComponentType<object>;
    return <Screen {...props} />;
  };
}
