import {useNavigation} from '@react-navigation/native';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import Unlock from 'iconsax-react-nativejs/dist/cjs/Unlock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {useClub} from '../../../hooks/useClubRecords';
import {TransferOwnershipRow} from './TransferOwnershipRow';

export function OwnerSettings(): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {unlocked} = useClub();
  return (
    <>
      <SectionHeader title={t('clubSettings.ownership')} />
      <ListCard>
        {unlocked ? (
          <ListRow
            title={t('unlock.unlockedRow')}
            subtitle={t('unlock.unlockedRowHint')}
            leading={<Avatar glyph={Unlock} tone="free" />}
          />
        ) : (
          <ListRow
            title={t('unlock.title')}
            subtitle={t('unlock.rowHint')}
            leading={<Avatar glyph={Unlock} tone="accent" />}
            onPress={() => navigation.navigate('Unlock')}
          />
        )}
        <TransferOwnershipRow />
        <ListRow
          title={t('clubSettings.deletion.title')}
          titleColor="danger"
          leading={<Avatar glyph={Trash} tone="danger" />}
          onPress={() => navigation.navigate('DeleteClub')}
        />
      </ListCard>
    </>
  );
}
