import {useNavigation} from '@react-navigation/native';
import type {FlashListRef} from '@shopify/flash-list';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import FilterSearch from 'iconsax-react-nativejs/dist/cjs/FilterSearch';
import {
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PlusGlyph} from '../../components/glyphs';
import {useTabBarInset} from '../../components/insets';
import {TabScreen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {VirtualList} from '../../components/VirtualList';
import {
  buildFeedItems,
  filterLogs,
  type FeedItem,
  type LogFilters,
} from '../../domain/logs';
import {useClub, useSyncState} from '../../hooks/useClubRecords';
import {useSortedLogs} from '../../hooks/useLogIndexes';
import {FeedHeader} from './components/FeedHeader';
import {FilterBar} from './components/FilterBar';
import {LogRow} from './components/LogRow';
import {MonthHeader} from './components/MonthHeader';
import {SeasonFilter} from './components/SeasonFilter';

// The floating button's height and its gap from the last row.
const BUTTON_CLEARANCE = 64;

function renderFeedItem({item}: {item: FeedItem}): ReactElement {
  return item.type === 'month' ? (
    <MonthHeader firstDate={item.firstDate} logCount={item.logCount} />
  ) : (
    <View className="px-gutter">
      <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
        <LogRow log={item.log} />
      </CardSegment>
    </View>
  );
}

export function LogsScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs'});
  const navigation = useNavigation();
  const [filters, setFilters] = useState<LogFilters>({});
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const logs = useSortedLogs();
  const {seasonStart} = useClub();
  const isLoading =
    useSyncState(state => state.historyProgress !== null) || !logs;
  const tabBarInset = useTabBarInset();
  const items = useMemo(
    () => buildFeedItems(filterLogs(logs ?? [], filters, seasonStart)),
    [logs, filters, seasonStart],
  );
  const hasLogs = logs !== null && logs.length > 0;
  // An empty state has its own button.
  const hasFloatingButton = hasLogs ? items.length > 0 : isLoading;
  const openEditor = (): void => navigation.navigate('LogEditor');

  function applyFilters(nextFilters: LogFilters): void {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    setFilters(nextFilters);
  }

  function renderEmptyState(): ReactNode {
    if (hasLogs) {
      return (
        <EmptyState
          glyph={FilterSearch}
          title={t('noMatches.title')}
          message={t('noMatches.message')}>
          <Button label={t('filters.clear')} onPress={() => applyFilters({})} />
        </EmptyState>
      );
    }
    return isLoading ? (
      <Skeleton rowCount={6} />
    ) : (
      <EmptyState
        glyph={Book}
        title={t('empty.title')}
        message={t('empty.message')}>
        <Button label={t('logHunt')} variant="accent" onPress={openEditor} />
      </EmptyState>
    );
  }

  return (
    <TabScreen
      title={t('title')}
      action={
        hasLogs && <SeasonFilter filters={filters} onChange={applyFilters} />
      }
      isScrollable={false}>
      {hasLogs && <FilterBar filters={filters} onChange={applyFilters} />}
      <VirtualList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderFeedItem}
        contentContainerStyle={{paddingBottom: tabBarInset + BUTTON_CLEARANCE}}
        ListHeaderComponent={FeedHeader}
        ListEmptyComponent={
          <View className="px-gutter pt-3">{renderEmptyState()}</View>
        }
      />
      {hasFloatingButton && (
        <View className="absolute right-gutter" style={{bottom: tabBarInset}}>
          <Button
            label={t('logHunt')}
            glyph={PlusGlyph}
            variant="accent"
            onPress={openEditor}
          />
        </View>
      )}
    </TabScreen>
  );
}
