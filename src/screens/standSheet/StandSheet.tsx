import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {PendingBadge} from '../../components/Badge';
import {Notice} from '../../components/Notice';
import {Sheet} from '../../components/Sheet';
import type {Stand} from '../../domain/records';
import {useIsAdmin} from '../../hooks/useClubRecords';
import {useSelectedSlot} from '../../hooks/useClubTime';
import {NearbyHuntersNotice} from '../checkIn/NearbyHuntersNotice';
import {StandOccupancyNotice} from '../checkIn/StandOccupancyNotice';
import {RecentUse} from '../conditions/RecentUse';
import {StandSubtitle} from '../conditions/StandSubtitle';
import {WindBadge} from '../conditions/WindBadge';
import {RecentLogs} from '../logs/RecentLogs';
import {BookingPanel} from './components/BookingPanel';
import {StandActions} from './components/StandActions';
import {StandMenu} from './components/StandMenu';
import {StandNotes} from './components/StandNotes';
import {WeekGrid} from './components/WeekGrid';

// Leaves room above the sheet for the stand's pin.
const TOP_MARGIN = 110;

interface StandSheetProps {
  stand: Stand;
  onHeightChange?(height: number): void;
  onClose(): void;
}

export const StandSheet = memo(
  ({stand, onHeightChange, onClose}: StandSheetProps): ReactNode => {
    const {t} = useTranslation('translation', {keyPrefix: 'standSheet'});
    const dateSlot = useSelectedSlot();
    const isAdmin = useIsAdmin();
    const maxHeight =
      useSafeAreaFrame().height - useSafeAreaInsets().top - TOP_MARGIN;

    const header = (
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <AppText role="heading" variant="subtitle" numberOfLines={2}>
              {stand.name}
            </AppText>
            {stand.isPending ? (
              <PendingBadge />
            ) : (
              <WindBadge stand={stand} dateSlot={dateSlot} />
            )}
          </View>
          <StandSubtitle stand={stand} />
        </View>
        {isAdmin && <StandMenu stand={stand} onLeave={onClose} />}
      </View>
    );

    return (
      <Sheet
        title={stand.name}
        header={header}
        topMargin={TOP_MARGIN}
        backdropOpacity={0.2}
        onContentLayout={event =>
          onHeightChange?.(Math.min(event.nativeEvent.layout.height, maxHeight))
        }
        onClose={onClose}>
        {stand.notes ? <StandNotes notes={stand.notes} /> : null}
        <StandOccupancyNotice stand={stand} dateSlot={dateSlot} />
        {stand.archived ? (
          <Notice tone="neutral" message={t('archivedNotice')} />
        ) : (
          <>
            <WeekGrid standId={stand.id} />
            <NearbyHuntersNotice stand={stand} dateSlot={dateSlot} />
            <BookingPanel stand={stand} />
          </>
        )}
        <StandActions stand={stand} onLeave={onClose} />
        <RecentUse stand={stand} />
        <RecentLogs stand={stand} />
      </Sheet>
    );
  },
);
