import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useClubsPolling} from '../../hooks/useClubs';
import type {ScreenProps} from '../../navigation/stack';
import {AccountRow} from '../club/components/AccountRow';
import {PasteInviteSheet} from '../invites/PasteInviteSheet';
import {NotificationsButton} from '../notifications/NotificationsButton';
import {ClubList} from './components/ClubList';

export function ClubPickerScreen({
  navigation,
}: ScreenProps<'ClubPicker'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'clubPicker'});
  const [isPasteSheetOpen, setIsPasteSheetOpen] = useState(false);
  useClubsPolling();

  return (
    <Screen
      title={t('title')}
      action={<NotificationsButton />}
      footer={
        <View className="flex-row gap-2.5">
          <Button
            label={t('pasteInvite')}
            variant="secondary"
            onPress={() => setIsPasteSheetOpen(true)}
            className="flex-1"
          />
          <Button
            label={t('createClub')}
            variant="accent"
            onPress={() => navigation.navigate('CreateClub')}
            className="flex-1"
          />
        </View>
      }>
      <ClubList />
      <ListCard>
        <AccountRow />
      </ListCard>
      {isPasteSheetOpen && (
        <PasteInviteSheet onClose={() => setIsPasteSheetOpen(false)} />
      )}
    </Screen>
  );
}
