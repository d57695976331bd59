import type {Slot} from '../../domain/records';
import {ActiveCheckInsScreen} from '../../screens/activeCheckIns/ActiveCheckInsScreen';
import {CheckInScreen} from '../../screens/checkIn/CheckInScreen';
import {Stack} from '../stack';

export type CheckInParams = {
  /** Without `standId`, it shows the user's check-in, or else the user's booked stand. */
  CheckIn: {standId?: string; slot?: Slot} | undefined;
  ActiveCheckIns: undefined;
};

export const CHECK_IN_SCREENS = (
  <>
    <Stack.Screen name="CheckIn" component={CheckInScreen} />
    <Stack.Screen name="ActiveCheckIns" component={ActiveCheckInsScreen} />
  </>
);
