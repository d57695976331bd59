import Box from 'iconsax-react-nativejs/dist/cjs/Box';
import Global from 'iconsax-react-nativejs/dist/cjs/Global';
import Gps from 'iconsax-react-nativejs/dist/cjs/Gps';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card, ListCard} from '../../components/Card';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {SeasonChip} from '../../components/SeasonChip';
import {SectionHeader} from '../../components/SectionHeader';
import {
  useActiveStands,
  useClub,
  useClubRecords,
} from '../../hooks/useClubRecords';
import {useCurrentSeason} from '../../hooks/useSeasons';
import {buildClubExport} from '../../services/exports';
import {ExportRow} from './components/ExportRow';
import {SeasonExports} from './components/SeasonExports';

const MAP_FORMATS = [
  {format: 'gpx', glyph: Gps},
  {format: 'kml', glyph: Global},
] as const;

function MapExports(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'exports.map'});
  const club = useClub();
  const boundary = useClubRecords('boundary');
  const stands = useActiveStands();
  return boundary || stands.length > 0 ? (
    <ListCard>
      {MAP_FORMATS.map(({format, glyph}) => (
        <ExportRow
          key={format}
          file={buildClubExport(club, `stands.${format}`)}
          title={t(format)}
          subtitle={t(`${format}Hint`)}
          glyph={glyph}
        />
      ))}
    </ListCard>
  ) : (
    <Card>
      <AppText color="muted">{t('empty')}</AppText>
    </Card>
  );
}

export function ExportScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'exports'});
  const club = useClub();
  const [season, setSeason] = useState(useCurrentSeason());
  return (
    <Screen title={t('title')}>
      <OfflineNotice message={t('offline')} />
      <SectionHeader title={t('map.title')} />
      <MapExports />
      <View className="py-2">
        <SectionHeader title={t('season.title')}>
          <SeasonChip season={season} onChange={setSeason} />
        </SectionHeader>
      </View>
      <SeasonExports season={season} />
      <SectionHeader title={t('archive.title')} />
      <ListCard>
        <ExportRow
          file={buildClubExport(club, 'club.zip')}
          title={t('archive.name')}
          subtitle={t('archive.hint')}
          glyph={Box}
        />
      </ListCard>
    </Screen>
  );
}
