import NativeDateTimePicker from '@react-native-community/datetimepicker';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Modal, Pressable, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {usePalette, useThemeName} from '../../../theme/ThemeScope';
import type {DateTimePickerProps} from '../../views';
import {
  formatPickerValue,
  parseMaximumDate,
  parsePickerValue,
} from './pickerValue';

/** Uses a `Modal`, because a bottom sheet's pan gesture would compete with the wheels. */
export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const {mode, title, value, onConfirm, onClose} = props;
  const {t} = useTranslation();
  const palette = usePalette();
  const themeName = useThemeName();
  const insets = useSafeAreaInsets();
  const [selectedDate, setSelectedDate] = useState(() =>
    parsePickerValue(mode, value),
  );

  function confirmSelection(): void {
    onConfirm(formatPickerValue(mode, selectedDate));
    onClose();
  }

  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View className="flex-1 bg-scrim/60">
        <Pressable
          role="button"
          aria-label={t('common.cancel')}
          className="flex-1"
          onPress={onClose}
        />
        <View
          className="rounded-t-card bg-surface"
          style={{paddingBottom: insets.bottom}}>
          <View className="p-gutter">
            <AppText role="heading" variant="subtitle">
              {title}
            </AppText>
            <View className="items-center">
              <NativeDateTimePicker
                accessibilityLabel={title}
                mode={mode}
                // Only the wheels accept a text colour, which night mode needs.
                display="spinner"
                textColor={palette.foreground}
                themeVariant={themeName === 'light' ? 'light' : 'dark'}
                value={selectedDate}
                maximumDate={parseMaximumDate(props)}
                onValueChange={(_event, date) => setSelectedDate(date)}
              />
            </View>
            <Button label={t('common.done')} onPress={confirmSelection} />
          </View>
        </View>
      </View>
    </Modal>
  );
}
