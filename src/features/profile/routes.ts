import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';

export const profileScreens = {
  Profile: { screen: ProfileScreen, linking: 'profile' },
  EditProfile: { screen: EditProfileScreen, linking: 'profile/edit', options: FORM_SCREEN_OPTIONS },
};
