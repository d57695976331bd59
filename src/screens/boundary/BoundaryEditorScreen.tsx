import {useMemo, useReducer, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {OfflineNotice} from '../../components/OfflineNotice';
import {notifySuccess} from '../../components/Toast';
import {findRingError} from '../../domain/geometry';
import type {Coordinates} from '../../domain/records';
import {createRingDraft, reduceRingDraft} from '../../domain/ringDraft';
import {useClubRequest} from '../../hooks/useClubMutations';
import {useClubRecords} from '../../hooks/useClubRecords';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {MapEditor} from '../../map/editor/MapEditor';
import type {MapHandle} from '../../map/MapView';
import {useMutedPins} from '../../map/useMutedPins';
import type {ScreenProps} from '../../navigation/stack';
import {saveBoundary} from '../../services/clubs';
import {DraftActions} from './components/DraftActions';
import {DraftSummary} from './components/DraftSummary';

export function BoundaryEditorScreen({
  navigation,
  route,
}: ScreenProps<'BoundaryEditor'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'boundaryEditor'});
  const mapRef = useRef<MapHandle>(null);
  const importedRing = route.params?.ring;
  const savedRing = useClubRecords('boundary')?.ring;
  const [initialRing] = useState(importedRing ?? savedRing ?? null);
  const [draft, dispatch] = useReducer(
    reduceRingDraft,
    initialRing ?? [],
    createRingDraft,
  );
  const [locatedPosition, setLocatedPosition] = useState<Coordinates | null>(
    null,
  );
  const {vertices, isClosed, selectedIndex, undoStack} = draft;
  const error = useMemo(
    () => (isClosed ? findRingError(vertices) : null),
    [isClosed, vertices],
  );
  const crossing =
    error?.code === 'ring_self_intersection' ? error.crossing : null;
  const saveMutation = useClubRequest(saveBoundary);
  const allowNavigation = useDiscardGuard(
    undoStack.length > 0 || importedRing !== undefined,
  );

  function handleSaved(): void {
    allowNavigation();
    notifySuccess(t('saved'));
    navigation.goBack();
  }

  return (
    <MapEditor
      mapRef={mapRef}
      title={t('title')}
      boundary={null}
      pins={useMutedPins()}
      focusPoints={initialRing}
      userPosition={locatedPosition}
      editableRing={{
        vertices,
        isClosed,
        selectedIndex,
        crossing,
        labels: t('handles', {returnObjects: true}),
      }}
      onMapPress={position => dispatch({type: 'pressMap', position})}
      onRingEdit={dispatch}
      onLocate={position => setLocatedPosition(position)}
      onBack={navigation.goBack}>
      <DraftSummary draft={draft} error={error} onAction={dispatch} />
      <OfflineNotice message={t('needsSignal')} />
      <DraftActions
        draft={draft}
        error={error}
        locatedPosition={locatedPosition}
        isSaving={saveMutation.isPending}
        onAction={dispatch}
        onShowCrossing={position => mapRef.current?.centerOn(position)}
        onSave={() => saveMutation.mutate(vertices, {onSuccess: handleSaved})}
      />
    </MapEditor>
  );
}
