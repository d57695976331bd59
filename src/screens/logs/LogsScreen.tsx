import {useNavigation} from '@react-navigation/native';
import {FlashList, type FlashListRef} from '@shopify/flash-list';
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
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, CardSegment} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {PlusGlyph} from '../../components/glyphs';
import {useTabBarInset} from '../../components/insets';
import {ProgressBar} from '../../components/ProgressBar';
import {TabScreen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {
  buildFeedItems,
  filterLogs,
  type FeedItem,
  type LogFilters,
} from '../../domain/logs';
import {useClub, useSyncState} from '../../hooks/useClubRecords';
import {useSortedLogs} from '../../hooks/useLogIndexes';
import {SyncBanner} from '../sync/SyncBanner';
import {DraftList} from './components/DraftList';
import {FilterBar} from './components/FilterBar';
import {LogRow} from './components/LogRow';
import {MonthHeader} from './components/MonthHeader';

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
  const historyProgress = useSyncState(state => state.historyProgress);
  const tabBarInset = useTabBarInset();
  const items = useMemo(
    () => buildFeedItems(filterLogs(logs ?? [], filters, seasonStart)),
    [logs, filters, seasonStart],
  );
  const hasLogs = logs !== null && logs.length > 0;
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
    return logs && historyProgress === null ? (
      <EmptyState
        glyph={Book}
        title={t('empty.title')}
        message={t('empty.message')}>
        <Button label={t('logHunt')} variant="accent" onPress={openEditor} />
      </EmptyState>
    ) : (
      <Skeleton rowCount={6} />
    );
  }

  return (
    <TabScreen title={t('title')} isScrollable={false}>
      {hasLogs && <FilterBar filters={filters} onChange={applyFilters} />}
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        renderItem={renderFeedItem}
        contentContainerStyle={{paddingBottom: tabBarInset + BUTTON_CLEARANCE}}
        maintainVisibleContentPosition={{disabled: true}}
        ListHeaderComponent={
          <View className="gap-3 px-gutter pt-1">
            <SyncBanner />
            {historyProgress !== null && (
              <Card>
                <AppText variant="label">{t('loadingHistory')}</AppText>
                <ProgressBar
                  label={t('loadingHistory')}
                  progress={historyProgress}
                />
              </Card>
            )}
            <DraftList />
          </View>
        }
        ListEmptyComponent={
          <View className="px-gutter pt-3">{renderEmptyState()}</View>
        }
      />
      {hasLogs && (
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
