import {AccountDeletionScreen} from '../../screens/account/AccountDeletionScreen';
import {AccountScreen} from '../../screens/account/AccountScreen';
import {DisplayNameEditorScreen} from '../../screens/account/DisplayNameEditorScreen';
import {ClubSwitchScreen} from '../../screens/notifications/ClubSwitchScreen';
import {NotificationsScreen} from '../../screens/notifications/NotificationsScreen';
import {DisplayNameScreen} from '../../screens/signIn/DisplayNameScreen';
import {SignInCodeScreen} from '../../screens/signIn/SignInCodeScreen';
import {SignInScreen} from '../../screens/signIn/SignInScreen';
import type {NotificationTarget} from '../../services/notifications';
import {Stack} from '../stack';

export type AccountParams = {
  SignIn: undefined;
  SignInCode: {email: string};
  DisplayName: undefined;
  Account: undefined;
  DisplayNameEditor: undefined;
  AccountDeletion: undefined;
  Notifications: undefined;
  ClubSwitch: {target: NotificationTarget};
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

export const ACCOUNT_SCREENS = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen
      name="DisplayNameEditor"
      component={DisplayNameEditorScreen}
    />
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen
      name="ClubSwitch"
      component={ClubSwitchScreen}
      options={{animation: 'none'}}
    />
  </>
);
