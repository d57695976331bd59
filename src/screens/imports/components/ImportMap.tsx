import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FLOATING_SURFACE_CLASS} from '../../../components/FloatingCard';
import {MapView} from '../../../map/MapView';
import type {MapPin} from '../../../map/messages';
import {useAreaDescription} from '../hooks/useAreaDescription';
import type {ImportSelection} from '../hooks/useImportSelection';

const HEIGHT_RATIO = 0.27;
// With the boundary's own padding, this keeps it below the area's label.
const LABEL_INSET = 20;

export function ImportMap({
  selection,
}: {
  selection: ImportSelection;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'imports.map'});
  const {candidates, selectedArea, boundaryRing, editCandidates} = selection;
  const height = useWindowDimensions().height * HEIGHT_RATIO;
  const describeArea = useAreaDescription();
  const [positions] = useState(() =>
    candidates.map(({lat, lng}) => ({lat, lng})),
  );
  const pins = useMemo(
    () =>
      candidates.map(({index, name, lat, lng, isSelected}): MapPin => ({
        id: String(index),
        lat,
        lng,
        label: name,
        accessibilityLabel: t(isSelected ? 'selected' : 'skipped', {name}),
        status: 'free',
        isMuted: !isSelected,
      })),
    [candidates, t],
  );

  function toggleCandidate(pinId: string): void {
    const candidate = candidates[Number(pinId)];
    editCandidates([candidate], {isSelected: !candidate.isSelected});
  }

  return (
    <View
      className="overflow-hidden rounded-card bg-surface-raised"
      style={{height}}>
      <MapView
        boundary={boundaryRing}
        pins={pins}
        focusPoints={selectedArea ? null : positions}
        insets={{top: selectedArea ? LABEL_INSET : 0, bottom: 0}}
        onPinPress={toggleCandidate}
      />
      {selectedArea && (
        <View
          pointerEvents="none"
          className={`m-2.5 self-start rounded-full px-3 py-1 ${FLOATING_SURFACE_CLASS}`}>
          <AppText variant="label">{describeArea(selectedArea)}</AppText>
        </View>
      )}
    </View>
  );
}
