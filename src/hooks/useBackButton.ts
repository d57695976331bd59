import {useEffect, useEffectEvent} from 'react';
import {BackHandler} from 'react-native';

/** Listens to Android's back button. `onPress` returns whether it has handled the press. */
export function useBackButton(onPress: () => boolean): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    );
    return () => subscription.remove();
  }, []);
}
