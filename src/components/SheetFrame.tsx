import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {NavigationContext, useIsFocused} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import Animated, {FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SyncEngineContext} from '../hooks/contexts';
import {useBackButton} from '../hooks/useBackButton';
import {registerSheet, useSheetStore} from '../store/sheetStore';

const DEFAULT_TOP_MARGIN = 24;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

export const IsInSheetContext = createContext(false);

export interface SheetFrameProps {
  /** The accessibility label of the dialog. */
  title: string;
  onClose(): void;
  /** Pass false so that a stray tap or swipe cannot close an alert or discard input. */
  isDismissible?: boolean;
  /** The minimum distance from the status bar. */
  topMargin?: number;
  backdropOpacity?: number;
  isFullHeight?: boolean;
}

function SheetHandle(): ReactNode {
  return (
    <View className="mb-2 mt-2.5 h-1.5 w-10 self-center rounded-full bg-border" />
  );
}

function SheetBackground(): ReactNode {
  return (
    <View className="absolute inset-0 rounded-t-[28px] border border-b-0 border-border bg-background" />
  );
}

function PresentedSheet({
  title,
  onClose,
  isDismissible = true,
  topMargin = DEFAULT_TOP_MARGIN,
  backdropOpacity = 0.6,
  isFullHeight = false,
  children,
}: PropsWithChildren<SheetFrameProps>): ReactNode {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  // The portal renders outside the screen, so the screen's contexts are provided again.
  const navigation = useContext(NavigationContext);
  const engine = useContext(SyncEngineContext);

  const sheetId = useId();
  const isCovered = useSheetStore(state =>
    state.sheetIds.slice(0, -1).includes(sheetId),
  );
  useEffect(() => registerSheet(sheetId), [sheetId]);

  useBackButton(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessibilityLabel={t('common.close')}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={backdropOpacity}
        accessible={isDismissible}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [backdropOpacity, isDismissible, t],
  );

  return (
    <Portal>
      <Animated.View
        role="dialog"
        aria-label={title}
        aria-modal={!isCovered}
        aria-hidden={isCovered}
        exiting={FadeOut.duration(150)}
        style={StyleSheet.absoluteFill}>
        <BottomSheet
          accessible={false}
          accessibilityLabel={null}
          accessibilityRole={null}
          backdropComponent={renderBackdrop}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enableDynamicSizing={!isFullHeight}
          enablePanDownToClose={isDismissible}
          keyboardBlurBehavior="restore"
          snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
          topInset={insets.top + topMargin}
          onClose={onClose}>
          <NavigationContext value={navigation}>
            <SyncEngineContext value={engine}>
              <IsInSheetContext value>{children}</IsInSheetContext>
            </SyncEngineContext>
          </NavigationContext>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

/**
 * A modal bottom sheet that is open while it is mounted and its screen is focused.
 * Its child is a bottom-sheet scrollable.
 */
export function SheetFrame(
  props: PropsWithChildren<SheetFrameProps>,
): ReactNode {
  return useIsFocused() && <PresentedSheet {...props} />;
}
