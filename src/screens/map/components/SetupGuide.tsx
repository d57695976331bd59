import {useNavigation} from '@react-navigation/native';
import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import Edit from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {FloatingCard} from '../../../components/FloatingCard';
import {CheckGlyph, StandGlyph} from '../../../components/glyphs';
import {ListRow} from '../../../components/ListRow';
import {useClubRecords} from '../../../hooks/useClubRecords';

/** An admin's first steps, shown until the club has a stand. */
export function SetupGuide(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'map.setup'});
  const navigation = useNavigation();
  const hasBoundary = useClubRecords('boundary') !== null;

  return (
    <FloatingCard>
      <AppText role="heading" variant="subtitle" className="mb-1 mt-2">
        {t('title')}
      </AppText>
      <ListRow
        title={t('drawBoundary')}
        subtitle={t(hasBoundary ? 'boundaryDone' : 'boundaryHint')}
        leading={
          hasBoundary ? (
            <Avatar glyph={CheckGlyph} tone="free" />
          ) : (
            <Avatar glyph={Edit} tone="accent" />
          )
        }
        onPress={() => navigation.navigate('BoundaryEditor')}
      />
      <ListRow
        title={t('addStand')}
        subtitle={t('standHint')}
        leading={
          <Avatar
            glyph={StandGlyph}
            tone={hasBoundary ? 'accent' : 'neutral'}
          />
        }
        onPress={() => navigation.navigate('StandEditor')}
      />
      <ListRow
        title={t('import')}
        subtitle={t('importHint')}
        leading={<Avatar glyph={DocumentUpload} />}
        onPress={() => navigation.navigate('Import')}
      />
    </FloatingCard>
  );
}
