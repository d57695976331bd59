import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Chip} from '../../../components/Chip';
import {MinusGlyph, PlusGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {
  getNextQuarterHourMs,
  getPreviousQuarterHourMs,
  isValidCheckOutTime,
  roundToQuarterHour,
} from '../../../domain/checkOutTimes';
import {getWallClock, HOUR_MS} from '../../../domain/slots';
import {useClub} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs, useToday} from '../../../hooks/useClubTime';
import {formatRelativeDate, formatTimeOfDay} from '../../../i18n/dates';

const PRESET_HOUR_COUNTS = [2, 4];

interface CheckOutTimePickerProps {
  valueMs: number;
  onChange(timeMs: number): void;
}

/** `children` are chips that precede the presets. */
export function CheckOutTimePicker({
  valueMs,
  onChange,
  children,
}: PropsWithChildren<CheckOutTimePickerProps>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.time'});
  const nowMs = useCurrentTimeMs();
  const today = useToday();
  const {date, time} = getWallClock(valueMs, useClub().timezone);
  const earlierMs = getPreviousQuarterHourMs(valueMs);
  const laterMs = getNextQuarterHourMs(valueMs);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <IconButton
          glyph={MinusGlyph}
          label={t('earlier')}
          isDisabled={!isValidCheckOutTime(earlierMs, nowMs)}
          onPress={() => onChange(earlierMs)}
        />
        <View aria-live="polite" className="flex-1 items-center">
          <AppText variant="title">{formatTimeOfDay(time)}</AppText>
          <AppText variant="caption" color="muted">
            {formatRelativeDate(date, today)}
          </AppText>
        </View>
        <IconButton
          glyph={PlusGlyph}
          label={t('later')}
          isDisabled={!isValidCheckOutTime(laterMs, nowMs)}
          onPress={() => onChange(laterMs)}
        />
      </View>
      <View className="flex-row flex-wrap justify-center gap-2">
        {children}
        {PRESET_HOUR_COUNTS.map(hourCount => (
          <Chip
            key={hourCount}
            label={t('hours', {hourCount})}
            accessibilityLabel={t('inHours', {hourCount})}
            onPress={() =>
              onChange(roundToQuarterHour(nowMs + hourCount * HOUR_MS))
            }
          />
        ))}
      </View>
      <AppText variant="caption" color="muted" className="text-center">
        {t('explanation')}
      </AppText>
    </>
  );
}
