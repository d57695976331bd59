import {useMemo, useReducer, useRef, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, type ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {notifySuccess} from '../../components/Toast';
import {findRingError, MIN_VERTEX_COUNT} from '../../domain/geometry';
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
  const markSaved = useDiscardGuard(
    undoStack.length > 0 || importedRing !== undefined,
  );

  function handleSaved(): void {
    markSaved();
    notifySuccess(t('saved'));
    navigation.goBack();
  }

  function getMainAction(): ButtonProps {
    if (!isClosed) {
      return {
        label: t('close'),
        isDisabled: vertices.length < MIN_VERTEX_COUNT,
        onPress: () => dispatch({type: 'closeRing'}),
      };
    }
    if (crossing) {
      return {
        label: t('showCrossing'),
        onPress: () => mapRef.current?.centerOn(crossing),
      };
    }
    return {
      label: t('save'),
      variant: 'accent',
      isDisabled: error !== null,
      isLoading: saveMutation.isPending,
      onPress: () => saveMutation.mutate(vertices, {onSuccess: handleSaved}),
    };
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
      <DraftSummary draft={draft} isValid={!error} onAction={dispatch} />
      {error && <Notice tone="danger" message={t(`errors.${error.code}`)} />}
      {!error && <OfflineNotice message={t('needsSignal')} />}
      {!isClosed && locatedPosition && !vertices.includes(locatedPosition) && (
        <Button
          variant="secondary"
          label={t('addLocatedVertex')}
          onPress={() =>
            dispatch({type: 'pressMap', position: locatedPosition})
          }
        />
      )}
      {selectedIndex !== null && (
        <Button
          variant="danger"
          label={t('removeVertex')}
          onPress={() => dispatch({type: 'removeSelectedVertex'})}
        />
      )}
      <Button {...getMainAction()} />
    </MapEditor>
  );
}
