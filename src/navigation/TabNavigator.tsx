import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useEffect, type ReactNode} from 'react';
import {useSyncEngine} from '../hooks/contexts';
import {BookingsScreen} from '../screens/bookings/BookingsScreen';
import {ClubScreen} from '../screens/club/ClubScreen';
import {InsightsScreen} from '../screens/insights/InsightsScreen';
import {LogsScreen} from '../screens/logs/LogsScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {FloatingTabBar} from './FloatingTabBar';
import type {TabParams} from './stack';

// Long enough for the map to draw its pins first.
const LOG_PRELOAD_DELAY_MS = 2000;

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <FloatingTabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  const engine = useSyncEngine();
  useEffect(() => {
    // After a failure, the first screen that needs the logs loads them again and reports it.
    const timer = setTimeout(
      () => engine.loadLogs().catch(() => {}),
      LOG_PRELOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [engine]);

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Bookings" component={BookingsScreen} />
      <Tabs.Screen name="Logs" component={LogsScreen} />
      <Tabs.Screen name="Insights" component={InsightsScreen} />
      <Tabs.Screen name="Club" component={ClubScreen} />
    </Tabs.Navigator>
  );
}
