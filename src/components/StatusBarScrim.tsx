import {useIsFocused} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StatusBar} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {VerticalGradient} from './VerticalGradient';

/** Keeps the status bar legible over the imagery. */
export function StatusBarScrim(): ReactNode {
  const {top} = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar barStyle="light-content" />}
      <VerticalGradient
        color="scrim"
        opacities={[0.55, 0]}
        height={top * 2}
        edge="top"
      />
    </>
  );
}
