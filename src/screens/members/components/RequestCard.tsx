import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {Notice} from '../../../components/Notice';
import {useIsOwner} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {formatAge} from '../../../i18n/dates';
import {getErrorCodeMessage} from '../../../i18n/errorMessages';
import type {JoinRequest} from '../../../services/joinRequests';
import {useRequestDecision} from '../hooks/useRequestDecision';

export function RequestCard({request}: {request: JoinRequest}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members.requests'});
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const age = formatAge(useCurrentTimeMs() - Date.parse(request.createdAt));
  const name = request.displayName ?? t('unnamed');
  const {pendingAction, isBlockedByCap, approveRequest, confirmDenial} =
    useRequestDecision(request.id, name);

  return (
    <Card>
      <View className="-my-2">
        <ListRow
          title={name}
          subtitle={t('age', {age})}
          leading={<Avatar name={name} />}
        />
      </View>
      {isBlockedByCap && <Notice message={getErrorCodeMessage('club_full')} />}
      <View className="flex-row gap-2">
        <Button
          label={t('deny')}
          accessibilityLabel={t('denyFor', {name})}
          variant="secondary"
          isLoading={pendingAction === 'deny'}
          isDisabled={pendingAction === 'approve'}
          onPress={confirmDenial}
          className="flex-1"
        />
        {isBlockedByCap && isOwner ? (
          <Button
            label={t('unlock')}
            onPress={() => navigation.navigate('Unlock')}
            className="flex-1"
          />
        ) : (
          <Button
            label={t('approve')}
            accessibilityLabel={t('approveFor', {name})}
            isLoading={pendingAction === 'approve'}
            isDisabled={pendingAction === 'deny'}
            onPress={approveRequest}
            className="flex-1"
          />
        )}
      </View>
    </Card>
  );
}
