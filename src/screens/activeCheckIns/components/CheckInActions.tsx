import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {requestConfirmation} from '../../../components/Confirmation';
import type {CheckIn} from '../../../domain/records';
import {serializeInstant} from '../../../domain/slots';
import {useCurrentUser, useSyncEngine} from '../../../hooks/contexts';
import {useCheckOut} from '../../../hooks/useCheckInMutations';
import {useEnqueueOperations} from '../../../hooks/useClubMutations';
import {useIsAdmin, useMemberNames} from '../../../hooks/useClubRecords';

export function CheckInActions({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const isOwn = useCurrentUser().id === checkIn.userId;
  const isAdmin = useIsAdmin();
  const name = useMemberNames()(checkIn.userId);
  const {mutate: checkOut} = useCheckOut();
  const {mutate: enqueueOperations} = useEnqueueOperations();
  const {id, standId} = checkIn;

  async function clearCheckIn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('activeCheckIns.clear.title', {name}),
      message: t('activeCheckIns.clear.message'),
      confirmLabel: t('activeCheckIns.clear.confirm'),
    });
    if (isConfirmed) {
      const endedAt = serializeInstant(engine.getTimeMs());
      enqueueOperations([{type: 'checkIn.end', payload: {id, endedAt}}]);
    }
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('activeCheckIns.showStand')}
        variant="secondary"
        className="grow"
        onPress={() =>
          navigation.navigate(
            'Tabs',
            {screen: 'Map', params: {standId}},
            {pop: true},
          )
        }
      />
      {(isOwn || isAdmin) && (
        <Button
          label={t(isOwn ? 'checkIn.checkOut' : 'activeCheckIns.clear.action')}
          className="grow"
          onPress={isOwn ? () => checkOut(checkIn) : clearCheckIn}
        />
      )}
    </View>
  );
}
