import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import type {PropsWithChildren, ReactNode} from 'react';
import {View, type LayoutChangeEvent} from 'react-native';
import {AppText} from './AppText';
import {useBottomInset} from './insets';
import {SheetFrame, type SheetFrameProps} from './SheetFrame';

interface SheetProps extends SheetFrameProps {
  /** Replaces the title row. */
  header?: ReactNode;
  onContentLayout?(event: LayoutChangeEvent): void;
}

export function SheetTitle({title}: {title: string}): ReactNode {
  return (
    <AppText role="heading" variant="subtitle">
      {title}
    </AppText>
  );
}

/**
 * A sheet that is as tall as its content, and scrolls beyond that. A text field's state must live
 * in a component inside the sheet: props cross the portal one render late, which moves the cursor.
 */
export function Sheet({
  header,
  onContentLayout,
  children,
  ...frameProps
}: PropsWithChildren<SheetProps>): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <SheetFrame {...frameProps}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          className="gap-3 px-gutter pt-1"
          style={{paddingBottom}}
          onLayout={onContentLayout}>
          {header ?? <SheetTitle title={frameProps.title} />}
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
