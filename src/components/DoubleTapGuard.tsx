import {useEffect, type ReactNode} from 'react';
import {View, type GestureResponderEvent} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {create} from 'zustand';

const DOUBLE_TAP_TIMEOUT_MS = 300;
const GUARD_SIZE = 88;

const useGuardStore = create<{position: {left: number; top: number} | null}>(
  () => ({position: null}),
);

/** Returns a press handler that calls `onPress`, and briefly blocks touches around that point. */
export function preventDoubleTap(
  onPress: () => void,
): (event?: GestureResponderEvent) => void {
  return event => {
    const {pageX, pageY} = event?.nativeEvent ?? {};
    // A press from a screen reader or a keyboard has no coordinates.
    if (pageX && pageY) {
      useGuardStore.setState({
        position: {left: pageX - GUARD_SIZE / 2, top: pageY - GUARD_SIZE / 2},
      });
    }
    onPress();
  };
}

/** Receives the second tap of a double tap, which would press whatever replaced the first target. */
export function DoubleTapGuard(): ReactNode {
  const position = useGuardStore(state => state.position);
  useEffect(() => {
    if (!position) {
      return;
    }
    const timer = setTimeout(
      () => useGuardStore.setState({position: null}),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [position]);

  return (
    position && (
      // On Android, a sheet's backdrop gets taps through a transparent view that has no gesture.
      <GestureDetector gesture={Gesture.Tap()}>
        <View
          testID="double-tap-guard"
          collapsable={false}
          className="absolute"
          style={{...position, width: GUARD_SIZE, height: GUARD_SIZE}}
        />
      </GestureDetector>
    )
  );
}
