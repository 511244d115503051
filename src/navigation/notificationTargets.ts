import {
  createPathConfigForStaticNavigation,
  getActionFromState,
  getPathFromState,
  getStateFromPath,
  StackActions,
} from '@react-navigation/native';

import type { PathNavigator } from '@/features/notifications/useIncomingNotifications';

import { navigationRef } from './navigationRef';
import { SignedInStack } from './stacks';

const PATH_CONFIG = { screens: createPathConfigForStaticNavigation(SignedInStack) ?? {} };

function isPathOpen(path: string): boolean {
  const state = navigationRef.isReady() ? navigationRef.getRootState() : undefined;
  return state !== undefined && getPathFromState(state, PATH_CONFIG).split('?')[0] === path;
}

function navigateToPath(path: string): void {
  const state = getStateFromPath(path, PATH_CONFIG);
  const route = state?.routes.at(-1);
  if (!state || !route || isPathOpen(path)) return;
  // Navigating would reuse an open screen of the same kind, with another record's local state.
  const action = route.state
    ? getActionFromState(state, PATH_CONFIG)
    : StackActions.push(route.name, route.params);
  if (action) navigationRef.dispatch(action);
}

/** On a cold start, the tap is known before the navigator has mounted. */
function openPath(path: string): void {
  if (navigationRef.isReady()) return navigateToPath(path);
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    navigateToPath(path);
  });
}

export const pathNavigator: PathNavigator = { openPath, isPathOpen };
