import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsOffline} from '../hooks/useClubRecords';
import {Notice} from './Notice';

/** Shown on a club screen whose actions need a connection, while there is none. */
export function OfflineNotice({message}: {message?: string}): ReactNode {
  const {t} = useTranslation();
  const isOffline = useIsOffline();
  return (
    isOffline && (
      <Notice glyph={CloudCross} message={message ?? t('common.needsSignal')} />
    )
  );
}
