import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../../components/Notice';
import type {CheckIn} from '../../../domain/records';
import {useCurrentUser} from '../../../hooks/contexts';
import {CheckInActions} from './CheckInActions';
import {CheckInDetails} from './CheckInDetails';
import {CheckInSummary} from './CheckInRow';

export function OverdueRow({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'activeCheckIns'});
  const isOwn = useCurrentUser().id === checkIn.userId;
  return (
    <View className="gap-3 py-2">
      <CheckInSummary checkIn={checkIn} />
      {!isOwn && <Notice message={t('overdueAdvice')} />}
      <CheckInDetails checkIn={checkIn} />
      <CheckInActions checkIn={checkIn} />
    </View>
  );
}
