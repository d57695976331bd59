import type {ReactNode} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {useClubStore} from '../store/clubStore';
import {
  ACCOUNT_SCREENS,
  DISPLAY_NAME_SCREENS,
  SIGN_IN_SCREENS,
} from './routes/account';
import {CHECK_IN_SCREENS} from './routes/checkIn';
import {CLUB_PICKER_SCREENS, CLUB_SCREENS} from './routes/club';
import {INSIGHT_SCREENS} from './routes/insights';
import {LOG_SCREENS} from './routes/logs';
import {PROPERTY_SCREENS} from './routes/property';
import {TRANSFER_SCREENS} from './routes/transfer';
import {renderInClubScope} from './screenLayouts';
import {Stack} from './stack';
import {TabNavigator} from './TabNavigator';

export type SessionStage = 'signedOut' | 'needsDisplayName' | 'signedIn';

export function RootNavigator({stage}: {stage: SessionStage}): ReactNode {
  const hasSelectedClub = useClubStore(state => state.clubId !== null);
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack.Navigator
      initialRouteName={
        stage === 'signedIn' && hasSelectedClub ? 'Tabs' : undefined
      }
      screenOptions={{headerShown: false, animation}}>
      {stage === 'signedOut' && SIGN_IN_SCREENS}
      {stage === 'needsDisplayName' && DISPLAY_NAME_SCREENS}
      {stage === 'signedIn' && (
        <>
          {CLUB_PICKER_SCREENS}
          {ACCOUNT_SCREENS}
          <Stack.Group screenLayout={renderInClubScope}>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {PROPERTY_SCREENS}
            {CHECK_IN_SCREENS}
            {LOG_SCREENS}
            {INSIGHT_SCREENS}
            {CLUB_SCREENS}
            {TRANSFER_SCREENS}
          </Stack.Group>
        </>
      )}
    </Stack.Navigator>
  );
}
