import Award from 'iconsax-react-nativejs/dist/cjs/Award';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Card, ListCard} from '../../../components/Card';
import {Skeleton} from '../../../components/Skeleton';
import {filterBySeason} from '../../../domain/seasons';
import {useClub} from '../../../hooks/useClubRecords';
import {useLogs} from '../../../hooks/useLogs';
import {buildClubExport} from '../../../services/exports';
import {ExportRow} from './ExportRow';

export function SeasonExports({season}: {season: number}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'exports.season'});
  const club = useClub();
  const allLogs = useLogs();
  if (!allLogs) {
    return <Skeleton />;
  }
  const logs = filterBySeason(allLogs, season, club.seasonStart);
  if (logs.length === 0) {
    return (
      <Card>
        <AppText color="muted">{t('empty')}</AppText>
      </Card>
    );
  }

  const tables = [
    {name: 'hunts', glyph: Book, rows: logs},
    {name: 'sightings', glyph: Eye, rows: logs.flatMap(log => log.sightings)},
    {name: 'harvests', glyph: Award, rows: logs.flatMap(log => log.harvests)},
  ] as const;
  return (
    <ListCard>
      {tables.map(({name, glyph, rows}) => (
        <ExportRow
          key={`${season}-${name}`}
          file={buildClubExport(club, `${name}.csv`, season)}
          title={t(name)}
          subtitle={t('rowCount', {count: rows.length})}
          glyph={glyph}
        />
      ))}
      <AppText variant="caption" color="muted" className="pb-2 pt-1">
        {t('hint')}
      </AppText>
    </ListCard>
  );
}
