import MessageText from 'iconsax-react-nativejs/dist/cjs/MessageText';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingChip} from '../../../components/FloatingChip';
import {useIsUndelivered, usePendingCheckOut} from '../../../hooks/useCheckIns';
import {UndeliveredSheet} from './UndeliveredSheet';

export function UndeliveredCheckOutChip(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.undelivered'});
  const [openCheckInId, setOpenCheckInId] = useState<string | null>(null);
  const checkIn = usePendingCheckOut();
  const isUndelivered = useIsUndelivered(checkIn);

  return (
    isUndelivered &&
    checkIn && (
      <>
        <FloatingChip
          glyph={MessageText}
          color="warning"
          label={t('checkOutChip')}
          onPress={() => setOpenCheckInId(checkIn.id)}
        />
        {openCheckInId === checkIn.id && (
          <UndeliveredSheet
            checkIn={checkIn}
            onClose={() => setOpenCheckInId(null)}
          />
        )}
      </>
    )
  );
}
