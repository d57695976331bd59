import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {useOwnCheckIns} from '../../hooks/useCheckIns';
import {useActiveStands} from '../../hooks/useClubRecords';
import type {ScreenProps} from '../../navigation/stack';
import {NoStandsState} from '../bookings/components/NoStandsState';
import {CheckInForm} from './components/CheckInForm';
import {OnStandView} from './components/OnStandView';

export function CheckInScreen({
  navigation,
  route: {params = {}},
}: ScreenProps<'CheckIn'>): ReactNode {
  const {t} = useTranslation();
  const hasStands = useActiveStands().length > 0;
  const checkIn = useOwnCheckIns().at(-1);
  const isOpenOnRequestedStand =
    checkIn?.standId === params.standId && checkIn?.endedAt === null;

  if (checkIn && (!params.standId || isOpenOnRequestedStand)) {
    return <OnStandView checkIn={checkIn} />;
  }
  return hasStands ? (
    <CheckInForm selection={params} onSelect={navigation.setParams} />
  ) : (
    <Screen title={t('checkIn.title')}>
      <NoStandsState />
    </Screen>
  );
}
