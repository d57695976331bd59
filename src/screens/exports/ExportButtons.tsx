import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import type {Club} from '../../domain/records';
import {useIsExporting, useShareExport} from '../../hooks/useExports';
import {
  buildClubExport,
  OWN_RECORDS_EXPORT,
  type ExportFile,
} from '../../services/exports';

function ExportButton({
  label,
  file,
}: {
  label: string;
  file: ExportFile;
}): ReactNode {
  const shareExport = useShareExport(file);
  return (
    <Button
      label={label}
      variant="secondary"
      glyph={DocumentDownload}
      isLoading={useIsExporting(file)}
      onPress={shareExport.mutate}
    />
  );
}

export function OwnRecordsButton(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'exports'});
  return <ExportButton label={t('ownRecords')} file={OWN_RECORDS_EXPORT} />;
}

export function ClubArchiveButton({
  club,
}: {
  club: Pick<Club, 'id' | 'name'>;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'exports'});
  return (
    <ExportButton
      label={t('clubArchive')}
      file={buildClubExport(club, 'club.zip')}
    />
  );
}
