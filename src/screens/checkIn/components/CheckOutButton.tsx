import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import type {CheckIn} from '../../../domain/records';
import {useCheckOut} from '../../../hooks/useCheckInMutations';

export function CheckOutButton({
  checkIn,
  onCheckedOut,
}: {
  checkIn: CheckIn;
  onCheckedOut?(): void;
}): ReactNode {
  const {t} = useTranslation();
  const {mutate: checkOut, isPending} = useCheckOut(onCheckedOut);
  return (
    <Button
      label={t('checkIn.checkOut')}
      variant="accent"
      isLoading={isPending}
      onPress={() => checkOut(checkIn)}
    />
  );
}
