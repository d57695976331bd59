import MessageText from 'iconsax-react-nativejs/dist/cjs/MessageText';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingChip} from '../../../components/FloatingChip';
import {useCurrentUser} from '../../../hooks/contexts';
import {useIsUndelivered} from '../../../hooks/useCheckIns';
import {useClubRecords} from '../../../hooks/useClubRecords';
import {UndeliveredSheet} from './UndeliveredSheet';

export function UndeliveredCheckOutChip(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.undelivered'});
  const [openCheckInId, setOpenCheckInId] = useState<string | null>(null);
  const userId = useCurrentUser().id;
  const checkIn = useClubRecords('checkIns')
    .filter(row => row.userId === userId && row.isPending && row.checkedOutAt)
    .at(-1);

  return (
    useIsUndelivered(checkIn) &&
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
