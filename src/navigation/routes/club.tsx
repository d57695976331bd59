import {ClubPickerScreen} from '../../screens/clubPicker/ClubPickerScreen';
import {CreateClubScreen} from '../../screens/clubPicker/CreateClubScreen';
import {ClubSettingsScreen} from '../../screens/clubSettings/ClubSettingsScreen';
import {DeleteClubScreen} from '../../screens/clubSettings/DeleteClubScreen';
import {InviteScreen} from '../../screens/invites/InviteScreen';
import {MembersScreen} from '../../screens/members/MembersScreen';
import {UnlockScreen} from '../../screens/unlock/UnlockScreen';
import {Stack} from '../stack';

export type ClubParams = {
  ClubPicker: undefined;
  CreateClub: undefined;
  Invite: {token: string};
  Members: undefined;
  ClubSettings: undefined;
  Unlock: undefined;
  DeleteClub: undefined;
};

export const CLUB_PICKER_SCREENS = (
  <>
    <Stack.Screen name="ClubPicker" component={ClubPickerScreen} />
    <Stack.Screen name="CreateClub" component={CreateClubScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
  </>
);

export const CLUB_SCREENS = (
  <>
    <Stack.Screen name="Members" component={MembersScreen} />
    <Stack.Screen name="ClubSettings" component={ClubSettingsScreen} />
    <Stack.Screen name="Unlock" component={UnlockScreen} />
    <Stack.Screen name="DeleteClub" component={DeleteClubScreen} />
  </>
);
