import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {Stand} from '../../../domain/records';
import type {DateSlot} from '../../../domain/slots';
import {useStartCheckIn} from '../../../hooks/useCheckInMutations';
import {useMoveConfirmation} from '../hooks/useMoveConfirmation';

interface CheckInButtonProps {
  stand: Stand;
  dateSlot: DateSlot;
  chosenCheckOutMs: number | null;
  onCheckedIn(): void;
}

export function CheckInButton({
  stand,
  dateSlot,
  chosenCheckOutMs,
  onCheckedIn,
}: CheckInButtonProps): ReactNode {
  const {t} = useTranslation();
  const confirmMove = useMoveConfirmation(dateSlot);
  const {mutate: startCheckIn, isPending} = useStartCheckIn(onCheckedIn);

  async function submitCheckIn(): Promise<void> {
    if (await confirmMove(stand)) {
      startCheckIn({...dateSlot, standId: stand.id, chosenCheckOutMs});
    }
  }

  return (
    <Button
      label={t('checkIn.confirm')}
      variant="accent"
      isLoading={isPending}
      onPress={submitCheckIn}
    />
  );
}
