import { type PathNavigator, useIncomingNotifications } from './useIncomingNotifications';
import { useLiveQueries } from './useLiveQueries';
import { usePushRegistration } from './usePushRegistration';
import { useSocketConnection } from './useSocketConnection';

/** Connects the socket and push for as long as the session lasts. */
export function useNotifications(navigator: PathNavigator): void {
  useLiveQueries();
  useIncomingNotifications(navigator);
  usePushRegistration();
  useSocketConnection();
}
