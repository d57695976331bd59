import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {CardSegment} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {SectionHeader} from '../../../components/SectionHeader';
import {SLOTS} from '../../../domain/slots';
import {useSelectedSlot} from '../../../hooks/useClubTime';
import {formatDate} from '../../../i18n/dates';
import {CalendarSheet} from '../CalendarSheet';
import {SLOT_COLUMNS_CLASS} from './BoardRow';
import {DayStrip} from './DayStrip';

export function BoardHeader(): ReactNode {
  const {t} = useTranslation();
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const {date} = useSelectedSlot();
  return (
    <>
      <SectionHeader title={t('bookings.board')}>
        <LinkButton
          label={formatDate(date, 'month')}
          onPress={() => setIsCalendarOpen(true)}
        />
      </SectionHeader>
      <DayStrip />
      <CardSegment isFirst isLast={false}>
        <View aria-hidden className="flex-row py-1.5">
          <AppText variant="caption" color="muted" className="flex-1">
            {t('bookings.stand')}
          </AppText>
          <View className={SLOT_COLUMNS_CLASS}>
            {SLOTS.map(slot => (
              <AppText
                key={slot}
                variant="caption"
                color="muted"
                className="flex-1 text-center">
                {t(`slots.short.${slot}`)}
              </AppText>
            ))}
          </View>
        </View>
      </CardSegment>
      {isCalendarOpen && (
        <CalendarSheet onClose={() => setIsCalendarOpen(false)} />
      )}
    </>
  );
}
