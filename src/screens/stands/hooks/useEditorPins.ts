import {useTranslation} from 'react-i18next';
import type {Coordinates} from '../../../domain/records';
import type {MapPin} from '../../../map/messages';
import {useMutedPins} from '../../../map/useMutedPins';

/** Returns a draggable pin for the edited stand, among the club's other stands. */
export function useEditorPins(
  standId: string,
  position: Coordinates | null,
): MapPin[] {
  const {t} = useTranslation();
  const mutedPins = useMutedPins(standId);
  if (!position) {
    return mutedPins;
  }
  return [
    ...mutedPins,
    {
      ...position,
      id: standId,
      label: '',
      accessibilityLabel: t('standEditor.position.pin'),
      status: 'free',
      isDraggable: true,
    },
  ];
}
