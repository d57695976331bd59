import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SectionHeader} from '../../../components/SectionHeader';
import type {HuntLog} from '../../../domain/records';
import {useLogPhotos, useUnsentUploads} from '../../../hooks/usePhotoUploads';
import {
  formatAnimal,
  formatSightingDetails,
  summarizeSightings,
} from '../../../i18n/animals';
import {formatCount} from '../../../i18n/text';
import {PhotoGrid} from '../../photos/PhotoGrid';
import {PhotoUploadRow} from '../../photos/PhotoUploadRow';
import {HarvestRow} from './HarvestRow';

function Section({
  title,
  children,
}: PropsWithChildren<{title: string}>): ReactNode {
  return (
    <Card>
      <SectionHeader title={title} />
      {children}
    </Card>
  );
}

/** A log's harvests, photos, sightings and notes. */
export function LogRecords({log}: {log: HuntLog}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs.sections'});
  const photos = useLogPhotos(log);
  const retriableUploads = useUnsentUploads().filter(
    upload => upload.logId === log.id && upload.failureCount > 0,
  );

  return (
    <>
      {log.harvests.length > 0 && (
        <Section title={t('harvests')}>
          <View className="-my-2">
            {log.harvests.map(harvest => (
              <HarvestRow key={harvest.id} harvest={harvest} />
            ))}
          </View>
        </Section>
      )}
      {photos.length > 0 && (
        <Section title={t('photos')}>
          <PhotoGrid photos={photos} />
          {retriableUploads.map(upload => (
            <PhotoUploadRow key={upload.id} upload={upload} />
          ))}
        </Section>
      )}
      <Section title={t('sightings')}>
        {log.sightings.length === 0 ? (
          <AppText color="muted">{summarizeSightings(log)}</AppText>
        ) : (
          <View className="-my-2">
            {log.sightings.map(sighting => (
              <ListRow
                key={sighting.id}
                title={formatAnimal(sighting)}
                subtitle={formatSightingDetails(sighting)}
                trailing={
                  <AppText variant="subtitle">
                    {formatCount(sighting.count)}
                  </AppText>
                }
              />
            ))}
          </View>
        )}
      </Section>
      {log.notes ? (
        <Section title={t('notes')}>
          <AppText selectable>{log.notes}</AppText>
        </Section>
      ) : null}
    </>
  );
}
