import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {requestConfirmation} from '../../../components/Confirmation';
import {CheckGlyph, CloseGlyph} from '../../../components/glyphs';
import {LinkButton} from '../../../components/LinkButton';
import {ListRow} from '../../../components/ListRow';
import {useOwnJoinRequestMutation} from '../../../hooks/useOwnJoinRequests';
import {openClub} from '../../../navigation/clubNavigation';
import {
  cancelJoinRequest,
  type JoinRequest,
} from '../../../services/joinRequests';

const STATUS_AVATARS = {
  pending: {glyph: Clock, tone: 'warning'},
  approved: {glyph: CheckGlyph, tone: 'free'},
  denied: {glyph: CloseGlyph, tone: 'neutral'},
  cancelled: {glyph: CloseGlyph, tone: 'neutral'},
} as const;

export function OwnJoinRequestRow({
  request: {id, clubId, clubName, status},
}: {
  request: JoinRequest;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'clubPicker.requests'});
  const cancellation = useOwnJoinRequestMutation(client =>
    cancelJoinRequest(client, id),
  );

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('cancellation.title'),
      message: t('cancellation.message', {club: clubName}),
      confirmLabel: t('cancellation.confirm'),
      cancelLabel: t('cancellation.keep'),
    });
    if (isConfirmed) {
      cancellation.mutate();
    }
  }

  return (
    <ListRow
      title={clubName}
      subtitle={t(`status.${status}`)}
      leading={<Avatar {...STATUS_AVATARS[status]} />}
      trailing={
        status === 'pending' ? (
          <LinkButton
            label={t('cancel')}
            accessibilityLabel={t('cancelFor', {club: clubName})}
            isDisabled={cancellation.isPending}
            onPress={confirmCancellation}
          />
        ) : undefined
      }
      onPress={status === 'approved' ? () => openClub(clubId) : undefined}
    />
  );
}
