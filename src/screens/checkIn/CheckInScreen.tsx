import type {ReactNode} from 'react';
import {useOwnCheckIns} from '../../hooks/useCheckIns';
import type {ScreenProps} from '../../navigation/stack';
import {CheckInForm} from './components/CheckInForm';
import {OnStandView} from './components/OnStandView';

export function CheckInScreen({
  navigation,
  route: {params = {}},
}: ScreenProps<'CheckIn'>): ReactNode {
  const checkIn = useOwnCheckIns().at(-1);
  const isOpenOnRequestedStand =
    checkIn?.standId === params.standId && checkIn?.endedAt === null;

  return checkIn && (!params.standId || isOpenOnRequestedStand) ? (
    <OnStandView checkIn={checkIn} />
  ) : (
    <CheckInForm selection={params} onSelect={navigation.setParams} />
  );
}
