import type { LinkingOptions } from '@react-navigation/native';
import type { StackRoutes } from './routes';

export const linking: LinkingOptions<StackRoutes> | undefined = undefined;
