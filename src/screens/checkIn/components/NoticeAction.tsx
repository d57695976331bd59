import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';

export function NoticeAction(props: {
  label: string;
  onPress(): void;
}): ReactNode {
  return (
    <View className="mt-1.5 flex-row">
      <Chip {...props} />
    </View>
  );
}
