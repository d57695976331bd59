import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from './AppText';

/** `children` is a trailing action, such as a `LinkButton`. */
export function SectionHeader({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <View className="-my-2 min-h-touch flex-row items-center gap-3">
      <AppText role="heading" variant="heading" className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
