import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {PendingBadge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {StandGlyph} from '../../../components/glyphs';
import {ListRow} from '../../../components/ListRow';
import {notifySuccess} from '../../../components/Toast';
import type {Stand} from '../../../domain/records';
import {useClubRequest} from '../../../hooks/useClubMutations';
import {useIsAdmin} from '../../../hooks/useClubRecords';
import {restoreStand} from '../../../services/stands';

function RestoreButton({stand: {id, name}}: {stand: Stand}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standList'});
  // The pull that follows the request unmounts this row, so a `mutate` callback would not run.
  const {mutate, isPending} = useClubRequest(async (client, clubId) => {
    await restoreStand(client, clubId, id);
    notifySuccess(t('restored', {name}));
  });
  return (
    <Button
      variant="secondary"
      label={t('restore')}
      accessibilityLabel={t('restoreStand', {name})}
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

/** An admin's press opens the editor, and a member's the stand on the map. */
export function StandRow({stand}: {stand: Stand}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const type = t(`standTypes.${stand.type}`);
  const sectors = stand.preferredWindSectors.join(', ');
  const content = {
    title: stand.name,
    subtitle: sectors ? t('standList.typeAndWind', {type, sectors}) : type,
    leading: (
      <Avatar glyph={StandGlyph} tone={stand.archived ? 'neutral' : 'accent'} />
    ),
  };

  function openStand(): void {
    const params = {standId: stand.id};
    if (isAdmin) {
      navigation.navigate('StandEditor', params);
    } else {
      navigation.navigate('Tabs', {screen: 'Map', params}, {pop: true});
    }
  }

  return stand.archived ? (
    <ListRow
      {...content}
      trailing={isAdmin && <RestoreButton key={stand.id} stand={stand} />}
    />
  ) : (
    <>
      <ListRow {...content} onPress={openStand} />
      {stand.isPending && (
        <View className="-mt-1 mb-2 ml-[52px] self-start">
          <PendingBadge />
        </View>
      )}
    </>
  );
}
