import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ListCard} from '../../components/Card';
import {SectionHeader} from '../../components/SectionHeader';
import {useUnsentUploads} from '../../hooks/usePhotoUploads';
import {PhotoUploadRow} from './PhotoUploadRow';

const MAX_ROW_COUNT = 20;

export function PendingPhotosCard(): ReactNode {
  const {t} = useTranslation();
  const uploads = useUnsentUploads();
  return (
    uploads.length > 0 && (
      <>
        <SectionHeader title={t('photos.count', {count: uploads.length})} />
        <ListCard>
          {uploads.slice(0, MAX_ROW_COUNT).map(upload => (
            <PhotoUploadRow key={upload.id} upload={upload} />
          ))}
        </ListCard>
      </>
    )
  );
}
