import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import type {ClubSummary} from '../../../domain/records';
import {selectClub} from '../../../store/clubStore';

export function OwnedClubsCard({clubs}: {clubs: ClubSummary[]}): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();

  // The stack is kept, so that Back returns here after a transfer.
  function openClubSettings(clubId: string): void {
    selectClub(clubId);
    navigation.navigate('ClubSettings');
  }

  return (
    <ListCard>
      <View className="mb-1 mt-2">
        <Notice message={t('errors.owns_club')} />
      </View>
      {clubs.map(({id, name}) => (
        <ListRow
          key={id}
          title={name}
          subtitle={t('account.deletion.openSettings')}
          leading={<Avatar name={name} />}
          onPress={() => openClubSettings(id)}
        />
      ))}
    </ListCard>
  );
}
