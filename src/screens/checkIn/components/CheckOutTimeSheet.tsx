import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Sheet} from '../../../components/Sheet';
import {getNextQuarterHourMs} from '../../../domain/checkOutTimes';
import type {CheckIn} from '../../../domain/records';
import {useExtendCheckIn} from '../../../hooks/useCheckInMutations';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {CheckOutTimePicker} from './CheckOutTimePicker';

export function CheckOutTimeSheet({
  checkIn,
  onClose,
}: {
  checkIn: CheckIn;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation();
  const [pickedMs, setPickedMs] = useState(
    Date.parse(checkIn.expectedCheckOutAt),
  );
  const nowMs = useCurrentTimeMs();
  const valueMs = pickedMs > nowMs ? pickedMs : getNextQuarterHourMs(nowMs);
  const {mutate: extendCheckIn, isPending} = useExtendCheckIn(checkIn, onClose);

  return (
    <Sheet title={t('checkIn.time.title')} onClose={onClose}>
      <Card>
        <CheckOutTimePicker valueMs={valueMs} onChange={setPickedMs} />
      </Card>
      <Button
        label={t('common.save')}
        isLoading={isPending}
        onPress={() => extendCheckIn(valueMs)}
      />
    </Sheet>
  );
}
