import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {Sheet} from '../../../components/Sheet';
import {useClub} from '../../../hooks/useClubRecords';
import {useExitClub} from '../../../hooks/useClubs';
import {useIsExporting} from '../../../hooks/useExports';
import {useUnfinishedWork} from '../../../hooks/useUnfinishedWork';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {leaveClub} from '../../../services/members';
import {UnsentWorkNotice} from '../../account/components/UnsentWorkNotice';
import {OwnRecordsButton} from '../../exports/ExportButtons';

export function LeaveClubSheet({onClose}: {onClose(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'club.leave'});
  const {id: clubId, name: club} = useClub();
  const exit = useExitClub(leaveClub, t('success', {club}));
  const isExporting = useIsExporting();
  const work = useUnfinishedWork().data?.find(row => row.club.id === clubId);

  return (
    <Sheet title={t('title', {club})} onClose={onClose}>
      <AppText color="muted" className="mb-2">
        {t('message')}
      </AppText>
      {work && <UnsentWorkNotice work={work} />}
      {exit.error ? (
        <Notice tone="danger" message={getErrorMessage(exit.error)} />
      ) : (
        <OfflineNotice />
      )}
      <OwnRecordsButton />
      <Button
        label={t('action')}
        variant="danger"
        isLoading={exit.isPending}
        isDisabled={isExporting}
        onPress={exit.mutate}
      />
      <Button label={t('stay')} isDisabled={exit.isPending} onPress={onClose} />
    </Sheet>
  );
}
