import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {PlusGlyph, StandGlyph} from '../../components/glyphs';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import {sortStandsByName} from '../../domain/stands';
import {
  useActiveStands,
  useClubRecords,
  useIsAdmin,
} from '../../hooks/useClubRecords';
import type {ScreenProps} from '../../navigation/stack';
import {StandList} from './components/StandList';

const FILTERS = ['active', 'archived'] as const;

export function StandsScreen({navigation}: ScreenProps<'Stands'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standList'});
  const isAdmin = useIsAdmin();
  const allStands = useClubRecords('stands');
  const standsByFilter = {
    active: useActiveStands(),
    archived: useMemo(
      () => sortStandsByName(allStands.filter(stand => stand.archived)),
      [allStands],
    ),
  };
  const [chosenFilter, setChosenFilter] =
    useState<(typeof FILTERS)[number]>('active');
  const hasArchivedStands = standsByFilter.archived.length > 0;
  const filter = hasArchivedStands ? chosenFilter : 'active';

  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      footer={
        isAdmin && (
          <Button
            glyph={PlusGlyph}
            label={t('add')}
            onPress={() => navigation.navigate('StandEditor')}
          />
        )
      }>
      <View className="flex-1 gap-3 px-gutter pt-1">
        {hasArchivedStands && (
          <SegmentedControl
            label={t('filter')}
            options={FILTERS.map(value => ({
              value,
              label: t(value, {total: standsByFilter[value].length}),
            }))}
            value={filter}
            onChange={value => setChosenFilter(value)}
          />
        )}
        {filter === 'archived' && isAdmin && (
          <OfflineNotice message={t('needsSignal')} />
        )}
        {standsByFilter[filter].length > 0 ? (
          <StandList key={filter} stands={standsByFilter[filter]} />
        ) : (
          <EmptyState
            glyph={StandGlyph}
            title={t('empty.title')}
            message={t(isAdmin ? 'empty.adminMessage' : 'empty.memberMessage')}
          />
        )}
      </View>
    </Screen>
  );
}
