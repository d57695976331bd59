import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';

/** `children` is the text that explains the step. */
export function StepHeading({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <View className="mb-2 gap-1.5">
      <AppText role="heading" variant="title" className="text-center">
        {title}
      </AppText>
      <AppText color="muted" className="text-center">
        {children}
      </AppText>
    </View>
  );
}
