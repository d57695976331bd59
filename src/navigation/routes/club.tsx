import {ClubPickerScreen} from '../../screens/clubPicker/ClubPickerScreen';
import {CreateClubScreen} from '../../screens/clubPicker/CreateClubScreen';
import {InviteScreen} from '../../screens/invites/InviteScreen';
import {Stack} from '../stack';

export type ClubParams = {
  ClubPicker: undefined;
  CreateClub: undefined;
  Invite: {token: string};
  Members: undefined;
  ClubSettings: undefined;
};

export const CLUB_PICKER_SCREENS = (
  <>
    <Stack.Screen name="ClubPicker" component={ClubPickerScreen} />
    <Stack.Screen name="CreateClub" component={CreateClubScreen} />
    <Stack.Screen name="Invite" component={InviteScreen} />
  </>
);

export const CLUB_SCREENS = <></>;
