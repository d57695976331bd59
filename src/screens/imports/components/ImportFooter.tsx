import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Notice} from '../../../components/Notice';
import {useClubRecords} from '../../../hooks/useClubRecords';
import {getErrorMessage} from '../../../i18n/errorMessages';
import {MAX_STAND_COUNT} from '../../../validation/stand';
import {useApplyImport} from '../hooks/useApplyImport';
import type {ImportSelection} from '../hooks/useImportSelection';

export function ImportFooter({
  selection,
}: {
  selection: ImportSelection;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const {isPending, boundaryError, applyImport} = useApplyImport(selection);
  const {selectedArea, selectedCandidates} = selection;
  const count = selectedCandidates.length;
  const excessCount = useClubRecords('stands').length + count - MAX_STAND_COUNT;
  const areaAction = selectedArea?.isValid ? 'withBoundary' : 'withCrossing';

  return (
    <>
      {excessCount > 0 && (
        <Notice message={t('overLimit', {max: MAX_STAND_COUNT, excessCount})} />
      )}
      {boundaryError && (
        <Notice
          tone="danger"
          title={t('boundary.saveFailed')}
          message={getErrorMessage(boundaryError)}
        />
      )}
      <Button
        label={t(`apply.${selectedArea ? areaAction : 'standsOnly'}`, {count})}
        variant="accent"
        isLoading={isPending}
        isDisabled={excessCount > 0 || (count === 0 && !selectedArea)}
        onPress={applyImport}
      />
    </>
  );
}
