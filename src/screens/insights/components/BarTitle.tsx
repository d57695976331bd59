import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';

/** The line above a bar. `children` trail the title. */
export function BarTitle({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <View className="mb-0.5 flex-row items-center gap-2">
      <AppText numberOfLines={1} className="flex-1">
        {title}
      </AppText>
      {children}
    </View>
  );
}
