import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardSegment} from '../../../components/Card';
import {useBottomInset} from '../../../components/insets';
import {
  MAX_UNFILTERED_ROW_COUNT,
  SearchField,
} from '../../../components/SearchField';
import {VirtualList} from '../../../components/VirtualList';
import type {Stand} from '../../../domain/records';
import {StandRow} from './StandRow';

/** A long list gets a search field. */
export function StandList({stands}: {stands: Stand[]}): ReactNode {
  const {t} = useTranslation();
  const [query, setQuery] = useState('');
  const paddingBottom = useBottomInset();
  const matches = stands.filter(({name}) =>
    name.toLowerCase().includes(query.trim().toLowerCase()),
  );

  return (
    <View className="flex-1">
      {(stands.length > MAX_UNFILTERED_ROW_COUNT || query !== '') && (
        <SearchField
          label={t('standList.search')}
          hint={matches.length === 0 ? t('common.noMatches') : undefined}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <VirtualList
        data={matches}
        keyExtractor={stand => stand.id}
        renderItem={({item, index}) => (
          <CardSegment
            isFirst={index === 0}
            isLast={index === matches.length - 1}>
            <StandRow stand={item} />
          </CardSegment>
        )}
        contentContainerStyle={{paddingBottom}}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
