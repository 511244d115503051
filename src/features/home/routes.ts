import { HomeScreen } from './HomeScreen';
import { MoreScreen } from './MoreScreen';

export const homeTabs = { Home: { screen: HomeScreen, linking: '' } };

export const moreTabs = { More: { screen: MoreScreen, linking: 'more' } };
