import { createNavigationContainerRef, type ParamListBase } from '@react-navigation/native';

/** The signed-in navigator, for code that runs outside a screen. */
export const navigationRef = createNavigationContainerRef<ParamListBase>();
