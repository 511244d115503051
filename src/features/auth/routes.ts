import { FORM_SCREEN_OPTIONS } from '@/components/form/FormScreen';

import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { SignInScreen } from './SignInScreen';

export const signedOutScreens = {
  SignIn: { screen: SignInScreen },
  ForgotPassword: { screen: ForgotPasswordScreen },
};

export const oneTimePasswordScreens = {
  ChoosePassword: { screen: ChangePasswordScreen },
};

export const authScreens = {
  ChangePassword: {
    screen: ChangePasswordScreen,
    linking: 'change-password',
    options: FORM_SCREEN_OPTIONS,
  },
};
