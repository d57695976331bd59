import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {CheckIn} from '../../../domain/records';
import {useEndCheckIns} from '../../../hooks/useCheckInMutations';
import {setFollowUpCheckIn} from '../../../store/checkInFollowUpStore';

interface CheckOutButtonProps {
  checkIn: CheckIn;
  className?: string;
  onCheckedOut?(): void;
}

export function CheckOutButton({
  checkIn,
  className,
  onCheckedOut,
}: CheckOutButtonProps): ReactNode {
  const {t} = useTranslation();
  const {mutate: endCheckIns, isPending} = useEndCheckIns(() => {
    onCheckedOut?.();
    setFollowUpCheckIn(checkIn.id);
  });
  return (
    <Button
      label={t('checkIn.checkOut')}
      variant="accent"
      isLoading={isPending}
      className={className}
      onPress={() => endCheckIns(checkIn.userId)}
    />
  );
}
