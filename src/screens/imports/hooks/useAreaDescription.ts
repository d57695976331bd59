import {useTranslation} from 'react-i18next';
import {getRingAreaSquareMeters} from '../../../domain/geometry';
import type {ImportedArea} from '../../../domain/imports';
import {useClub} from '../../../hooks/useClubRecords';
import {formatArea} from '../../../i18n/measures';

export function useAreaDescription(): (area: ImportedArea) => string {
  const {t} = useTranslation('translation', {keyPrefix: 'imports.boundary'});
  const {units} = useClub();
  return ({isValid, ring}) =>
    isValid
      ? formatArea(getRingAreaSquareMeters(ring), units)
      : t('crossesItself');
}
