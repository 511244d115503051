import { ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  Profile: { screen: ProfileScreen, linking: 'profile' },
};
