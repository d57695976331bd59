import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {requestConfirmation} from '../../../components/Confirmation';
import type {CheckIn} from '../../../domain/records';
import {useCurrentUser} from '../../../hooks/contexts';
import {useEndCheckIns} from '../../../hooks/useCheckInMutations';
import {useIsAdmin, useMemberNames} from '../../../hooks/useClubRecords';
import {CheckOutButton} from '../../checkIn/components/CheckOutButton';

function ClearButton({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'activeCheckIns.clear',
  });
  const name = useMemberNames()(checkIn.userId);
  const {mutate: endCheckIns} = useEndCheckIns();

  async function confirmClearing(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('title', {name}),
      message: t('message'),
      confirmLabel: t('confirm'),
      isDestructive: false,
    });
    if (isConfirmed) {
      endCheckIns(checkIn.userId);
    }
  }

  return (
    <Button
      label={t('action')}
      variant="secondary"
      className="grow"
      onPress={confirmClearing}
    />
  );
}

export function CheckInActions({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isOwn = useCurrentUser().id === checkIn.userId;
  const isAdmin = useIsAdmin();
  const params = {standId: checkIn.standId};

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('activeCheckIns.showStand')}
        variant={isOwn ? 'secondary' : 'ink'}
        className="grow"
        onPress={() =>
          navigation.navigate('Tabs', {screen: 'Map', params}, {pop: true})
        }
      />
      {isOwn ? (
        <CheckOutButton checkIn={checkIn} className="grow" />
      ) : (
        isAdmin && <ClearButton checkIn={checkIn} />
      )}
    </View>
  );
}
