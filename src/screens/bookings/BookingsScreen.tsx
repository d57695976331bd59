import {useCallback, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardSegment} from '../../components/Card';
import {useTabBarInset} from '../../components/insets';
import {TabScreen} from '../../components/Screen';
import {VirtualList} from '../../components/VirtualList';
import type {DateSlot} from '../../domain/slots';
import {useActiveStands, useStandsById} from '../../hooks/useClubRecords';
import {useCurrentSlot, useSelectedSlot} from '../../hooks/useClubTime';
import {useSlotIndex} from '../../hooks/useSlotIndex';
import {selectSlot} from '../../store/slotStore';
import {StandSheet} from '../standSheet/StandSheet';
import {SyncBanner} from '../sync/SyncBanner';
import {BoardHeader} from './components/BoardHeader';
import {BoardRow} from './components/BoardRow';
import {NoStandsState} from './components/NoStandsState';
import {UpcomingBookings} from './components/UpcomingBookings';

export function BookingsScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'bookings'});
  const [openStandId, setOpenStandId] = useState<string | null>(null);
  const openStand = useStandsById().get(openStandId ?? '');
  const stands = useActiveStands();
  const slotIndex = useSlotIndex();
  const currentSlot = useCurrentSlot();
  const {date} = useSelectedSlot();
  const paddingBottom = useTabBarInset();

  const openSlot = useCallback((standId: string, dateSlot: DateSlot) => {
    selectSlot(dateSlot);
    setOpenStandId(standId);
  }, []);

  if (stands.length === 0) {
    return (
      <TabScreen title={t('title')}>
        <NoStandsState />
      </TabScreen>
    );
  }
  return (
    <TabScreen title={t('title')} isScrollable={false}>
      <VirtualList
        data={stands}
        keyExtractor={stand => stand.id}
        contentContainerStyle={{paddingBottom}}
        ListHeaderComponent={
          <View className="gap-3 px-gutter pt-1">
            <SyncBanner />
            <UpcomingBookings onOpenSlot={openSlot} />
            <BoardHeader />
          </View>
        }
        renderItem={({item, index}) => (
          <View className="px-gutter">
            <CardSegment isFirst={false} isLast={index === stands.length - 1}>
              <BoardRow
                stand={item}
                date={date}
                currentSlot={currentSlot}
                slotIndex={slotIndex}
                onOpenSlot={openSlot}
              />
            </CardSegment>
          </View>
        )}
      />
      {openStand && (
        <StandSheet stand={openStand} onClose={() => setOpenStandId(null)} />
      )}
    </TabScreen>
  );
}
