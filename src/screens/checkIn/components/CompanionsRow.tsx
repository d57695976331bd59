import ProfileAdd from 'iconsax-react-nativejs/dist/cjs/ProfileAdd';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import type {Booking} from '../../../domain/records';
import {formatCompanions} from '../../../i18n/companions';
import {CompanionsSheet} from '../../bookings/CompanionsSheet';

export function CompanionsRow({booking}: {booking: Booking}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standSheet'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={formatCompanions(booking) ?? t('companions')}
        leading={<Avatar glyph={ProfileAdd} />}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <CompanionsSheet
          booking={booking}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
