import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';

interface EditorSummaryProps {
  title: string;
  hint: string;
  /** Replaces `hint`, so that the card does not grow over the map. */
  error?: string;
}

/** The heading of an editor's card. `children` are its trailing buttons. */
export function EditorSummary({
  title,
  hint,
  error,
  children,
}: PropsWithChildren<EditorSummaryProps>): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <View aria-live="polite" className="flex-1">
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}
