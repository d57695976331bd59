import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Notice} from '../../../components/Notice';
import type {CheckIn} from '../../../domain/records';
import {useCurrentUser} from '../../../hooks/contexts';
import {CheckInActions} from './CheckInActions';
import {CheckInDetails} from './CheckInDetails';
import {CheckInSummary} from './CheckInSummary';

export function OverdueCard({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'activeCheckIns'});
  const isOwn = useCurrentUser().id === checkIn.userId;
  return (
    <Card>
      <CheckInSummary checkIn={checkIn} />
      {!isOwn && <Notice message={t('overdueAdvice')} />}
      <CheckInDetails checkIn={checkIn} />
      <CheckInActions checkIn={checkIn} />
    </Card>
  );
}
