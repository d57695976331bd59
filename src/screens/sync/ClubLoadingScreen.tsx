import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {ScreenBackground} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {useSyncEngine} from '../../hooks/contexts';
import {useSyncState} from '../../hooks/useClubRecords';

/** Shown until a club's first page is read from storage or pulled. */
export function ClubLoadingScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'sync'});
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const error = useSyncState(state => state.error);
  const isSyncing = useSyncState(state => state.isSyncing);

  return (
    <ScreenBackground>
      {error ? (
        <ErrorState
          error={error}
          isRetrying={isSyncing}
          onRetry={() => engine.sync()}>
          <Button
            label={t('showClubs')}
            variant="secondary"
            onPress={() => navigation.navigate('ClubPicker')}
          />
        </ErrorState>
      ) : (
        <View className="gap-3 px-gutter pt-14">
          <Skeleton rowCount={5} />
        </View>
      )}
    </ScreenBackground>
  );
}
