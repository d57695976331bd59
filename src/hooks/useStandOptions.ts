import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Option} from '../components/OptionSheet';
import {sortStandsByName} from '../domain/stands';
import {useClubRecords} from './useClubRecords';

/** Returns every stand by name. Archived stands are included, because they can have logs. */
export function useStandOptions(): Option<string>[] {
  const {t} = useTranslation();
  const stands = useClubRecords('stands');
  return useMemo(
    () =>
      sortStandsByName(stands).map(stand => ({
        value: stand.id,
        label: stand.name,
        description: stand.archived ? t('logs.archivedStand') : undefined,
      })),
    [stands, t],
  );
}
