import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useBottomInset} from '../../components/insets';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {VirtualList} from '../../components/VirtualList';
import {useUnresolvedCheckIns} from '../../hooks/useCheckIns';
import {CheckInSheet} from './components/CheckInSheet';
import {HeadCountHeader} from './components/HeadCountHeader';
import {ListItemCard} from './components/ListItemCard';
import {useListItems} from './hooks/useListItems';

export function ActiveCheckInsScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'activeCheckIns'});
  const [openCheckInId, setOpenCheckInId] = useState<string | null>(null);
  const openCheckIn = useUnresolvedCheckIns().find(
    ({id}) => id === openCheckInId,
  );
  const items = useListItems();
  const paddingBottom = useBottomInset();

  return (
    <Screen title={t('title')} isScrollable={false}>
      <VirtualList
        data={items}
        keyExtractor={item => item.row.id}
        getItemType={item => item.section}
        contentContainerStyle={{paddingBottom}}
        ListHeaderComponent={<HeadCountHeader />}
        renderItem={({item}) => (
          <View className="px-gutter">
            {item.isFirst && (
              <View className="py-3">
                <SectionHeader title={t(`sections.${item.section}`)} />
              </View>
            )}
            <ListItemCard item={item} onOpenCheckIn={setOpenCheckInId} />
          </View>
        )}
        ListFooterComponent={
          <AppText
            variant="caption"
            color="muted"
            className="px-8 pt-5 text-center">
            {t('disclaimer')}
          </AppText>
        }
      />
      {openCheckIn && (
        <CheckInSheet
          checkIn={openCheckIn}
          onClose={() => setOpenCheckInId(null)}
        />
      )}
    </Screen>
  );
}
