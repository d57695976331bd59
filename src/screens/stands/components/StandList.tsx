import {FlashList} from '@shopify/flash-list';
import SearchNormal from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CardSegment} from '../../../components/Card';
import {useBottomInset} from '../../../components/insets';
import {TextField} from '../../../components/TextField';
import type {Stand} from '../../../domain/records';
import {StandRow} from './StandRow';

const MAX_UNFILTERED_STAND_COUNT = 12;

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
      {(stands.length > MAX_UNFILTERED_STAND_COUNT || query !== '') && (
        <TextField
          label={t('standList.search')}
          placeholder={t('standList.search')}
          isLabelHidden
          glyph={SearchNormal}
          hint={matches.length === 0 ? t('common.noMatches') : undefined}
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <FlashList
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
        maintainVisibleContentPosition={{disabled: true}}
        showsVerticalScrollIndicator={false}
      />
    </View>
  );
}
