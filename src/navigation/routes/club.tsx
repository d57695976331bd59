import {ClubPickerScreen} from '../../screens/clubPicker/ClubPickerScreen';
import {Stack} from '../stack';

export type ClubParams = {
  ClubPicker: undefined;
  Members: undefined;
  ClubSettings: undefined;
};

export const CLUB_PICKER_SCREENS = (
  <>
    <Stack.Screen name="ClubPicker" component={ClubPickerScreen} />
  </>
);

export const CLUB_SCREENS = <></>;
