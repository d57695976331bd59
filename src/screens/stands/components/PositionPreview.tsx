import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FLOATING_SURFACE_CLASS} from '../../../components/FloatingCard';
import {Icon} from '../../../components/Icon';
import type {Coordinates} from '../../../domain/records';
import {MapPreview} from '../../../map/MapPreview';
import {useEditorPins} from '../hooks/useEditorPins';

interface PositionPreviewProps {
  standId: string;
  position: Coordinates;
  onPress(): void;
}

export function PositionPreview({
  standId,
  position,
  onPress,
}: PositionPreviewProps): ReactNode {
  const {t} = useTranslation();
  return (
    <MapPreview
      pins={useEditorPins(standId, position)}
      focusPoints={[position]}>
      <Pressable
        role="button"
        onPress={onPress}
        className="flex-1 items-end p-3 active:opacity-70">
        <View
          className={`min-h-9 flex-row items-center gap-1.5 rounded-full px-3 ${FLOATING_SURFACE_CLASS}`}>
          <Icon glyph={Location} size={16} />
          <AppText variant="label">
            {t('standEditor.position.moveTitle')}
          </AppText>
        </View>
      </Pressable>
    </MapPreview>
  );
}
