import MessageText from 'iconsax-react-nativejs/dist/cjs/MessageText';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Sheet} from '../../../components/Sheet';
import type {CheckIn} from '../../../domain/records';
import {useShareCheckIn} from '../hooks/useShareCheckIn';

/** Offers a text message for a check-out or an extension that is still in the outbox. */
export function UndeliveredSheet({
  checkIn,
  onClose,
}: {
  checkIn: CheckIn;
  onClose(): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.undelivered'});
  const shareCheckIn = useShareCheckIn(checkIn);
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <AppText>{t(checkIn.checkedOutAt ? 'checkOut' : 'extension')}</AppText>
      <AppText color="muted" className="mb-2">
        {t('textHint')}
      </AppText>
      <Button
        label={t('sendText')}
        glyph={MessageText}
        onPress={shareCheckIn}
      />
      <Button label={t('continue')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
