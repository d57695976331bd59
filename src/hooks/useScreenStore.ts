import {NavigationContext} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import type {StoreApi} from 'zustand';

type Subscribe = (onChange: () => void) => () => void;

/**
 * Like `useSyncExternalStore`, but a change does not re-render a hidden screen until that screen
 * has the focus again. Outside a screen, every change re-renders.
 */
export function useScreenSnapshot<Value>(
  subscribe: Subscribe,
  getSnapshot: () => Value,
): Value {
  const navigation = useContext(NavigationContext);
  const subscribeWhileFocused = useCallback<Subscribe>(
    onChange => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const unsubscribe = subscribe(() => {
        if (!navigation || navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [navigation, subscribe],
  );
  return useSyncExternalStore(subscribeWhileFocused, getSnapshot);
}

/** Reads a zustand store through `useScreenSnapshot`. */
export function useScreenStore<State, Value>(
  store: StoreApi<State>,
  select: (state: State) => Value,
): Value {
  return useScreenSnapshot(store.subscribe, () => select(store.getState()));
}
