import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useClubRecords} from '../../../hooks/useClubRecords';
import {useAreaDescription} from '../hooks/useAreaDescription';
import type {ImportSelection} from '../hooks/useImportSelection';
import {ReviewList} from './ReviewList';
import {SelectableRow} from './SelectableRow';

export function AreaList({selection}: {selection: ImportSelection}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'imports.boundary'});
  const {areas, selectedArea, selectArea} = selection;
  const hasBoundary = useClubRecords('boundary') !== null;
  const describeArea = useAreaDescription();
  const warning =
    selectedArea &&
    [
      hasBoundary && t('replaces'),
      !selectedArea.isValid && t('crossingHint'),
      selectedArea.isSimplified && t('simplified'),
    ]
      .filter(Boolean)
      .join(' ');

  return (
    <ReviewList
      caption={warning || t(areas.length > 0 ? 'hint' : 'empty')}
      captionColor={warning ? 'warning' : 'muted'}
      items={[...areas, null].map(area => ({area}))}
      renderRow={({area}) => (
        <SelectableRow
          role="radio"
          title={area?.name ?? t(hasBoundary ? 'keepCurrent' : 'skip')}
          subtitle={area ? describeArea(area) : undefined}
          isSelected={area === selectedArea}
          onPress={() => selectArea(area)}
        />
      )}
    />
  );
}
