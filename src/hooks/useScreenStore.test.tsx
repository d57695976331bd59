import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import {act, render, renderHook} from '@testing-library/react-native';
import {createStore} from 'zustand';
import {useScreenStore} from './useScreenStore';

type TabParams = {Reader: undefined; Other: undefined};

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabs() {
  const store = createStore(() => ({count: 0}));
  const navigationRef = createNavigationContainerRef<TabParams>();
  const renderedCounts: number[] = [];
  function ReaderScreen() {
    renderedCounts.push(useScreenStore(store, state => state.count));
    return null;
  }
  render(
    <NavigationContainer ref={navigationRef}>
      <Tabs.Navigator>
        <Tabs.Screen name="Reader" component={ReaderScreen} />
        <Tabs.Screen name="Other">{() => null}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>,
  );
  return {store, navigationRef, renderedCounts};
}

test('a focused screen renders each change', () => {
  const {store, renderedCounts} = renderTabs();

  act(() => store.setState({count: 1}));
  act(() => store.setState({count: 2}));

  expect(renderedCounts).toEqual([0, 1, 2]);
});

test('a hidden screen renders only the latest change, when it regains the focus', () => {
  const {store, navigationRef, renderedCounts} = renderTabs();
  act(() => navigationRef.navigate('Other'));

  act(() => store.setState({count: 1}));
  act(() => store.setState({count: 2}));
  act(() => navigationRef.navigate('Reader'));

  expect(renderedCounts).toEqual([0, 2]);
});

test('a component outside any screen renders a change', () => {
  const store = createStore(() => ({count: 0}));
  const {result} = renderHook(() =>
    useScreenStore(store, state => state.count),
  );

  act(() => store.setState({count: 1}));

  expect(result.current).toBe(1);
});
