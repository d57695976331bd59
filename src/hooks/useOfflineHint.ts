import {useTranslation} from 'react-i18next';
import {useIsOffline} from './useClubRecords';

/** Returns the subtitle of an action that needs a connection, while there is none. */
export function useOfflineHint(): string | undefined {
  const {t} = useTranslation();
  return useIsOffline() ? t('common.offlineHint') : undefined;
}
