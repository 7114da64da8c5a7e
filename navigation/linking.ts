import type { LinkingOptions } from '@react-navigation/native';
import config from '@/app.json';
import type { StackRoutes } from './routes';

const PREFIX = `${config.expo.scheme}://`;

/** What a tap on the widget opens. */
export const HOME_LINK = `${PREFIX}home`;

/** The link goes back to Home as the back button would, so a screen with work to lose asks first. */
export const linking: LinkingOptions<StackRoutes> | undefined = {
  prefixes: [PREFIX],
  filter: (url) => url === HOME_LINK,
  config: { screens: { Tabs: { screens: { Home: 'home' } } } },
  // A closed app opens on Home anyway, and asking for the address would delay it.
  getInitialURL: () => null,
};
