import {useNavigation} from '@react-navigation/native';
import MapGlyph from 'iconsax-react-nativejs/dist/cjs/Map1';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import Setting from 'iconsax-react-nativejs/dist/cjs/Setting2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {ListCard} from '../../../components/Card';
import {StandGlyph} from '../../../components/glyphs';
import {ListRow} from '../../../components/ListRow';
import {usePendingJoinRequests} from '../../../hooks/useAdminLists';
import {useActiveStands, useIsAdmin} from '../../../hooks/useClubRecords';
import {AccountRow} from './AccountRow';

export function ClubMenu(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'club'});
  const navigation = useNavigation();
  const isAdmin = useIsAdmin();
  const requestCount = usePendingJoinRequests().data?.length ?? 0;
  const standCount = useActiveStands().length;

  return (
    <ListCard>
      {isAdmin && (
        <ListRow
          title={t('members')}
          subtitle={t('membersHint')}
          leading={<Avatar glyph={People} />}
          trailing={
            requestCount > 0 ? (
              <Badge
                tone="accent"
                label={t('requestCount', {count: requestCount})}
              />
            ) : undefined
          }
          onPress={() => navigation.navigate('Members')}
        />
      )}
      <ListRow
        title={t('stands')}
        subtitle={t('standCount', {count: standCount})}
        leading={<Avatar glyph={StandGlyph} />}
        onPress={() => navigation.navigate('Stands')}
      />
      <ListRow
        title={t('offlineMap')}
        subtitle={t('offlineMapHint')}
        leading={<Avatar glyph={MapGlyph} />}
        onPress={() => navigation.navigate('OfflineMap')}
      />
      <ListRow
        title={t('settings')}
        subtitle={t('settingsHint')}
        leading={<Avatar glyph={Setting} />}
        onPress={() => navigation.navigate('ClubSettings')}
      />
      <AccountRow />
    </ListCard>
  );
}
