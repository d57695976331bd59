import {useNavigation} from '@react-navigation/native';
import DocumentDownload from 'iconsax-react-nativejs/dist/cjs/DocumentDownload';
import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import MapGlyph from 'iconsax-react-nativejs/dist/cjs/Map1';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import {useClubRecords} from '../../../hooks/useClubRecords';

export function PropertySettings(): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'clubSettings.property',
  });
  const navigation = useNavigation();
  const vertexCount = useClubRecords('boundary')?.ring.length ?? 0;
  return (
    <>
      <SectionHeader title={t('title')} />
      <ListCard>
        <ListRow
          title={t('boundary')}
          subtitle={t('cornerCount', {count: vertexCount})}
          leading={<Avatar glyph={MapGlyph} />}
          onPress={() => navigation.navigate('BoundaryEditor')}
        />
        <ListRow
          title={t('import')}
          subtitle={t('importHint')}
          leading={<Avatar glyph={DocumentUpload} />}
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          title={t('export')}
          subtitle={t('exportHint')}
          leading={<Avatar glyph={DocumentDownload} />}
          onPress={() => navigation.navigate('Export')}
        />
      </ListCard>
    </>
  );
}
