import ProfileAdd from 'iconsax-react-nativejs/dist/cjs/ProfileAdd';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {requestConfirmation} from '../../../components/Confirmation';
import {IconButton} from '../../../components/IconButton';
import {LinkButton} from '../../../components/LinkButton';
import {TONES} from '../../../components/tones';
import type {Booking} from '../../../domain/records';
import type {SlotStatus} from '../../../domain/slotStatus';
import {useEnqueueOperations} from '../../../hooks/useClubMutations';
import {useIsAdmin, useMemberNames} from '../../../hooks/useClubRecords';
import {formatCompanions} from '../../../i18n/companions';
import {joinDetails} from '../../../i18n/text';
import {CompanionsSheet} from '../../bookings/CompanionsSheet';

interface SlotHolderProps {
  standName: string;
  status: SlotStatus;
  /** The slot as a phrase, such as "this morning". */
  when: string;
}

export function SlotHolder({
  standName,
  status,
  when,
}: SlotHolderProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standSheet'});
  const [isEditingCompanions, setIsEditingCompanions] = useState(false);
  const {mutate: enqueueOperations} = useEnqueueOperations();
  const name = useMemberNames()(status.holderId);
  const isMine = status.kind === 'mine';
  const canCancel = useIsAdmin() || isMine;
  const {booking} = status;
  const {fillClass, color} = TONES[status.kind];
  const details = [
    status.isPending && t('waitingToSync'),
    !isMine &&
      t(status.openCheckIn ? 'holderOnStand' : 'holderBooked', {name, when}),
    formatCompanions(booking),
  ].filter(Boolean);

  async function confirmCancellation({id}: Booking): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancellation.title'),
      message: t(
        isMine ? 'cancellation.ownMessage' : 'cancellation.otherMessage',
        {name, stand: standName, when},
      ),
      confirmLabel: t('cancellation.confirm'),
      cancelLabel: t('cancellation.keep'),
    });
    if (isConfirmed) {
      enqueueOperations([{type: 'booking.cancel', payload: {id}}]);
    }
  }

  return (
    <View
      className={`min-h-control flex-row items-center gap-1 rounded-field border px-4 ${status.isPending ? 'border-dashed border-mine' : 'border-transparent'} ${fillClass}`}>
      <View aria-live="polite" className="flex-1 py-1">
        <AppText variant="strong" color={color}>
          {isMine ? t('yours', {when}) : t('taken')}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption">{joinDetails(details)}</AppText>
        )}
      </View>
      {booking && isMine && (
        <IconButton
          variant="plain"
          glyph={ProfileAdd}
          label={t('companions')}
          onPress={() => setIsEditingCompanions(true)}
        />
      )}
      {booking && canCancel && (
        <LinkButton
          label={t('cancel')}
          color="danger"
          onPress={() => confirmCancellation(booking)}
        />
      )}
      {booking && isEditingCompanions && (
        <CompanionsSheet
          booking={booking}
          onClose={() => setIsEditingCompanions(false)}
        />
      )}
    </View>
  );
}
