import DocumentUpload from 'iconsax-react-nativejs/dist/cjs/DocumentUpload';
import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import Gps from 'iconsax-react-nativejs/dist/cjs/Gps';
import Location from 'iconsax-react-nativejs/dist/cjs/Location';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ListRow} from '../../../components/ListRow';

const SOURCES = [
  {name: 'onx', glyph: Location},
  {name: 'googleEarth', glyph: Global},
  {name: 'other', glyph: Gps},
] as const;

export function ImportGuide(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'imports.guide'});
  return (
    <>
      <EmptyState
        glyph={DocumentUpload}
        title={t('title')}
        message={t('message')}
      />
      <ListCard>
        {SOURCES.map(({name, glyph}) => (
          <ListRow
            key={name}
            title={t(name)}
            subtitle={t(`${name}Hint`)}
            leading={<Avatar glyph={glyph} />}
          />
        ))}
      </ListCard>
    </>
  );
}
