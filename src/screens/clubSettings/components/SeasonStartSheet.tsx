import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {MonthPager} from '../../../components/MonthPager';
import {Sheet} from '../../../components/Sheet';
import {
  getNonLeapDate,
  listMonthDays,
  shiftMonthDay,
} from '../../../domain/seasonStart';
import {formatDate} from '../../../i18n/dates';

interface SeasonStartSheetProps {
  initialSeasonStart: string;
  isSaving: boolean;
  onSave(seasonStart: string): void;
  onClose(): void;
}

export function SeasonStartSheet({
  initialSeasonStart,
  isSaving,
  onSave,
  onClose,
}: SeasonStartSheetProps): ReactNode {
  const {t} = useTranslation();
  const [seasonStart, setSeasonStart] = useState(initialSeasonStart);

  function renderDay(monthDay: string): ReactNode {
    const date = getNonLeapDate(monthDay);
    const isSelected = monthDay === seasonStart;
    return (
      <Pressable
        key={monthDay}
        role="radio"
        aria-label={formatDate(date, 'monthDay')}
        aria-checked={isSelected}
        onPress={() => setSeasonStart(monthDay)}
        className={`h-12 w-[14.28%] items-center justify-center rounded-field active:opacity-70 ${isSelected ? 'bg-ink' : 'bg-transparent'}`}>
        <AppText variant="strong" color={isSelected ? 'on-ink' : 'foreground'}>
          {formatDate(date, 'day')}
        </AppText>
      </Pressable>
    );
  }

  return (
    <Sheet title={t('clubSettings.seasonStart')} onClose={onClose}>
      <AppText color="muted">{t('clubSettings.seasonStartHint')}</AppText>
      <MonthPager
        onStep={monthCount =>
          setSeasonStart(shiftMonthDay(seasonStart, monthCount))
        }>
        <AppText aria-live="polite" variant="heading">
          {formatDate(getNonLeapDate(seasonStart), 'month')}
        </AppText>
      </MonthPager>
      <View
        role="radiogroup"
        aria-label={t('clubSettings.seasonStart')}
        className="h-60 flex-row flex-wrap content-start">
        {listMonthDays(seasonStart).map(renderDay)}
      </View>
      <Button
        label={t('common.save')}
        isLoading={isSaving}
        onPress={() => onSave(seasonStart)}
      />
    </Sheet>
  );
}
