import {useNavigation} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {formatCoordinates} from '../../../domain/coordinates';
import type {Coordinates} from '../../../domain/records';
import {useBackButton} from '../../../hooks/useBackButton';
import {useClub, useClubRecords} from '../../../hooks/useClubRecords';
import {formatDistance} from '../../../i18n/measures';
import {EditorSummary} from '../../../map/editor/EditorSummary';
import {MapEditor} from '../../../map/editor/MapEditor';
import type {MapHandle} from '../../../map/MapView';
import {useEditorPins} from '../hooks/useEditorPins';
import {OutsideBoundaryNotice} from './OutsideBoundaryNotice';

interface PositionPickerProps {
  standId: string;
  position: Coordinates | null;
  onChange(position: Coordinates): void;
  onDone(): void;
}

export function PositionPicker({
  standId,
  position,
  onChange,
  onDone,
}: PositionPickerProps): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'standEditor.position',
  });
  const navigation = useNavigation();
  const {units} = useClub();
  const mapRef = useRef<MapHandle>(null);
  const [initialPosition] = useState(position);
  const [accuracyMeters, setAccuracyMeters] = useState<number>();

  function movePin(newPosition: Coordinates, newAccuracyMeters?: number): void {
    onChange(newPosition);
    setAccuracyMeters(newAccuracyMeters);
  }

  function cancelPicking(): void {
    if (initialPosition) {
      onChange(initialPosition);
      onDone();
    } else {
      navigation.goBack();
    }
  }

  useBackButton(() => {
    const isFocused = navigation.isFocused();
    if (isFocused) {
      cancelPicking();
    }
    return isFocused;
  });

  return (
    <MapEditor
      mapRef={mapRef}
      title={t(initialPosition ? 'moveTitle' : 'newTitle')}
      boundary={useClubRecords('boundary')?.ring ?? null}
      pins={useEditorPins(standId, position)}
      focusPoints={initialPosition && [initialPosition]}
      onMapPress={movePin}
      onPinDrag={movePin}
      onLocate={movePin}
      onBack={cancelPicking}>
      {position ? (
        <>
          <EditorSummary
            title={formatCoordinates(position)}
            hint={
              accuracyMeters === undefined
                ? t('adjustHint')
                : t('accuracyHint', {
                    distance: formatDistance(accuracyMeters, units),
                  })
            }
          />
          <OutsideBoundaryNotice position={position} />
        </>
      ) : (
        <EditorSummary title={t('emptyTitle')} hint={t('emptyHint')} />
      )}
      <Button
        variant="accent"
        label={t('confirm')}
        isDisabled={!position}
        onPress={onDone}
      />
    </MapEditor>
  );
}
