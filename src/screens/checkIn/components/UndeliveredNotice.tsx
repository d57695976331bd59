import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice, NoticeAction} from '../../../components/Notice';
import type {CheckIn} from '../../../domain/records';
import {useIsUndelivered} from '../../../hooks/useCheckIns';
import {useShareCheckIn} from '../hooks/useShareCheckIn';

export function UndeliveredNotice({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.undelivered'});
  const shareCheckIn = useShareCheckIn(checkIn);
  return (
    useIsUndelivered(checkIn) && (
      <Notice glyph={CloudCross} title={t('title')} message={t('checkIn')}>
        <NoticeAction label={t('sendText')} onPress={shareCheckIn} />
      </Notice>
    )
  );
}
