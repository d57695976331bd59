import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ChevronLeftGlyph, ChevronRightGlyph} from './glyphs';
import {IconButton} from './IconButton';

interface MonthPagerProps {
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep(monthCount: 1 | -1): void;
}

/** `children` is the name of the month. */
export function MonthPager({
  hasPrevious = true,
  hasNext = true,
  onStep,
  children,
}: PropsWithChildren<MonthPagerProps>): ReactNode {
  const {t} = useTranslation();

  return (
    <View className="flex-row items-center justify-between">
      <IconButton
        glyph={ChevronLeftGlyph}
        label={t('common.previousMonth')}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {children}
      <IconButton
        glyph={ChevronRightGlyph}
        label={t('common.nextMonth')}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
