import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import type {ClubSummary} from '../../../domain/records';
import {openClub} from '../../../navigation/clubNavigation';
import {useClubStore} from '../../../store/clubStore';

export function ClubRow({club}: {club: ClubSummary}): ReactNode {
  const {t} = useTranslation();
  const isSelected = useClubStore(state => state.clubId === club.id);
  return (
    <ListRow
      title={club.name}
      subtitle={t('clubPicker.summary', {
        role: t(`roles.${club.role}`),
        count: club.memberCount,
      })}
      leading={<Avatar name={club.name} tone="accent" />}
      trailing={
        isSelected ? <Badge label={t('clubPicker.current')} /> : undefined
      }
      onPress={() => openClub(club.id)}
    />
  );
}
