import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {MIN_VERTEX_COUNT, type RingError} from '../../../domain/geometry';
import type {Coordinates} from '../../../domain/records';
import type {RingAction, RingDraft} from '../../../domain/ringDraft';

interface DraftActionsProps {
  draft: RingDraft;
  error: RingError | null;
  /** The last position from the GPS or from typed coordinates. */
  locatedPosition: Coordinates | null;
  isSaving: boolean;
  onAction(action: RingAction): void;
  onShowCrossing(crossing: Coordinates): void;
  onSave(): void;
}

export function DraftActions({
  draft: {vertices, isClosed, selectedIndex},
  error,
  locatedPosition: position,
  isSaving,
  onAction,
  onShowCrossing,
  onSave,
}: DraftActionsProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'boundaryEditor'});

  if (!isClosed) {
    return (
      <>
        {position && !vertices.includes(position) && (
          <Button
            variant="secondary"
            label={t('addLocatedVertex')}
            onPress={() => onAction({type: 'pressMap', position})}
          />
        )}
        <Button
          label={t('close')}
          isDisabled={vertices.length < MIN_VERTEX_COUNT}
          onPress={() => onAction({type: 'closeRing'})}
        />
      </>
    );
  }
  if (selectedIndex !== null) {
    return (
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          label={t('keepVertex')}
          onPress={() => onAction({type: 'pressVertex', index: selectedIndex})}
        />
        <Button
          variant="danger"
          className="flex-1"
          label={t('removeVertex')}
          onPress={() => onAction({type: 'removeSelectedVertex'})}
        />
      </View>
    );
  }
  if (error?.code === 'ring_self_intersection') {
    return (
      <Button
        label={t('showCrossing')}
        onPress={() => onShowCrossing(error.crossing)}
      />
    );
  }
  return (
    <Button
      variant="accent"
      label={t('save')}
      isDisabled={error !== null}
      isLoading={isSaving}
      onPress={onSave}
    />
  );
}
