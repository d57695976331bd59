import type {NavigatorScreenParams} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {AccountParams} from './routes/account';
import type {CheckInParams} from './routes/checkIn';
import type {ClubParams} from './routes/club';
import type {InsightParams} from './routes/insights';
import type {LogParams} from './routes/logs';
import type {PropertyParams} from './routes/property';
import type {TransferParams} from './routes/transfer';

export type TabParams = {
  /** `standId` is the stand whose sheet is open. */
  Map: {standId?: string} | undefined;
  Bookings: undefined;
  Logs: undefined;
  Insights: undefined;
  Club: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
} & AccountParams &
  CheckInParams &
  ClubParams &
  InsightParams &
  LogParams &
  PropertyParams &
  TransferParams;

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export const Stack = createNativeStackNavigator<StackParams>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
