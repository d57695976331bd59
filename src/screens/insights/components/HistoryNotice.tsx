import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';
import {useSyncState} from '../../../hooks/useClubRecords';

/** Warns that the figures are incomplete until the log history has been pulled. */
export function HistoryNotice(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const isIncomplete = useSyncState(state => state.historyProgress !== null);
  return isIncomplete && <Notice message={t('incompleteHistory')} />;
}
