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
const MAP_INSETS = {top: 0, bottom: 0};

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
        insets={MAP_INSETS}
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
