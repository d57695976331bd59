import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardSegment} from '../../../components/Card';
import {
  MAX_UNFILTERED_ROW_COUNT,
  SearchField,
} from '../../../components/SearchField';
import {SectionHeader} from '../../../components/SectionHeader';
import {VirtualList} from '../../../components/VirtualList';
import {searchRoster, type RosterEntry} from '../../../domain/roster';
import {useRoster} from '../../../hooks/useRoster';
import {RosterRow} from './RosterRow';

interface RosterListProps {
  header: ReactNode;
  footer?: ReactNode;
  paddingBottom: number;
  /** The member whose row shows a spinner. */
  busyUserId?: string;
  onSelect(entry: RosterEntry): void;
}

/** The scrolling body of a screen: `header`, the virtualized roster, then `footer`. */
export function RosterList({
  header,
  footer,
  paddingBottom,
  busyUserId,
  onSelect,
}: RosterListProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'club.roster'});
  const [query, setQuery] = useState('');
  const roster = useRoster();
  const entries = useMemo(() => searchRoster(roster, query), [roster, query]);
  const isSearchable = roster.length > MAX_UNFILTERED_ROW_COUNT || query !== '';

  return (
    <VirtualList
      data={entries}
      keyExtractor={entry => entry.userId}
      contentContainerStyle={{paddingBottom}}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <View className="gap-3 px-gutter pb-3 pt-1">
          {header}
          <SectionHeader title={t('title')} />
          {isSearchable && (
            <SearchField
              label={t('search')}
              hint={entries.length === 0 ? t('noMatches') : undefined}
              value={query}
              onChangeText={setQuery}
              className="-mb-5"
            />
          )}
        </View>
      }
      renderItem={({item, index}) => (
        <View className="px-gutter">
          <CardSegment
            isFirst={index === 0}
            isLast={index === entries.length - 1}>
            <RosterRow
              entry={item}
              isBusy={item.userId === busyUserId}
              onPress={() => onSelect(item)}
            />
          </CardSegment>
        </View>
      )}
      ListFooterComponent={<View className="px-gutter pt-3">{footer}</View>}
    />
  );
}
