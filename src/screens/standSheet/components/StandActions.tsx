import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import type {Stand} from '../../../domain/records';
import {useOwnCheckIns} from '../../../hooks/useCheckIns';

const ROUTE_NAMES = ['CheckIn', 'LogEditor', 'SeasonSummary'] as const;

export function StandActions({
  stand,
  onLeave,
}: {
  stand: Stand;
  onLeave(): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standSheet.actions'});
  const navigation = useNavigation();
  const isCheckedIn = useOwnCheckIns().some(
    ({standId, endedAt}) => standId === stand.id && endedAt === null,
  );
  const routeNames = ROUTE_NAMES.filter(
    name => name !== 'CheckIn' || isCheckedIn || !stand.archived,
  );
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {routeNames.map(name => (
        <Button
          key={name}
          label={t(name === 'CheckIn' && isCheckedIn ? 'checkedIn' : name)}
          variant="secondary"
          className="grow"
          onPress={() => {
            onLeave();
            navigation.navigate(name, {standId: stand.id});
          }}
        />
      ))}
    </View>
  );
}
