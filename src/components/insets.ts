import {useSafeAreaInsets} from 'react-native-safe-area-context';

export const TAB_BAR_HEIGHT = 66;

/** Returns the distance that the lowest control keeps from the bottom edge of the screen. */
export function useBottomInset(): number {
  return Math.max(useSafeAreaInsets().bottom + 4, 16);
}

/** Returns the bottom padding that keeps a tab's content clear of the floating tab bar. */
export function useTabBarInset(): number {
  return useBottomInset() + TAB_BAR_HEIGHT + 12;
}

export function useTopInset(): number {
  return useSafeAreaInsets().top + 8;
}
