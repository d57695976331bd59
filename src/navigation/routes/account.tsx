import {DisplayNameScreen} from '../../screens/signIn/DisplayNameScreen';
import {SignInCodeScreen} from '../../screens/signIn/SignInCodeScreen';
import {SignInScreen} from '../../screens/signIn/SignInScreen';
import {Stack} from '../stack';

export type AccountParams = {
  SignIn: undefined;
  SignInCode: {email: string};
  DisplayName: undefined;
  Account: undefined;
  Notifications: undefined;
};

export const SIGN_IN_SCREENS = (
  <>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </>
);

export const DISPLAY_NAME_SCREENS = (
  <>
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
  </>
);

export const ACCOUNT_SCREENS = <></>;
