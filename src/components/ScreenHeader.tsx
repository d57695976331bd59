import {useNavigation} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from './AppText';
import {ChevronLeftGlyph} from './glyphs';
import {IconButton} from './IconButton';

export function ScreenHeader({
  title,
  action,
}: {
  title: string;
  action?: ReactNode;
}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  // Read once: the value also changes when another screen is pushed over this one.
  const [canGoBack] = useState(() => navigation.canGoBack());
  return (
    <View className="min-h-14 flex-row items-center gap-2 px-gutter pb-2">
      <View className="min-w-12">
        {canGoBack && (
          <IconButton
            glyph={ChevronLeftGlyph}
            label={t('common.back')}
            isRepeatable={false}
            variant="outlined"
            onPress={navigation.goBack}
          />
        )}
      </View>
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={1}
        className="flex-1 text-center">
        {title}
      </AppText>
      <View className="min-w-12 items-end">{action}</View>
    </View>
  );
}
