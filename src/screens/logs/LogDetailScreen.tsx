import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {PendingBadge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {requestConfirmation} from '../../components/Confirmation';
import {EmptyState} from '../../components/EmptyState';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {notifySuccess} from '../../components/Toast';
import {useCurrentUser} from '../../hooks/contexts';
import {
  useIsAdmin,
  useMemberNames,
  useStandNames,
} from '../../hooks/useClubRecords';
import {useLogDrafts} from '../../hooks/useLogDrafts';
import {useLog} from '../../hooks/useLogIndexes';
import {useDeleteLog} from '../../hooks/useLogMutations';
import {formatDate} from '../../i18n/dates';
import {formatTimeRange} from '../../i18n/hunts';
import {joinDetails} from '../../i18n/text';
import type {ScreenProps} from '../../navigation/stack';
import {LogRecords} from './components/LogRecords';
import {LogWeather} from './components/LogWeather';

export function LogDetailScreen({
  navigation,
  route,
}: ScreenProps<'LogDetail'>): ReactNode {
  const {t} = useTranslation();
  const {logId} = route.params;
  const log = useLog(logId);
  const getStandName = useStandNames();
  const memberName = useMemberNames()(log?.userId);
  const isAuthor = useCurrentUser().id === log?.userId;
  const canEdit = useIsAdmin() || isAuthor;
  const hasDraft = useLogDrafts()?.some(draft => draft.id === logId);
  const deleteMutation = useDeleteLog();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('logs.deletion.title'),
      message: t('logs.deletion.message'),
      confirmLabel: t('logs.deletion.confirm'),
    });
    if (isConfirmed) {
      deleteMutation.mutate(logId, {
        onSuccess: () => {
          notifySuccess(t('logs.deletion.done'));
          navigation.goBack();
        },
      });
    }
  }

  if (!log) {
    return (
      <Screen title={t('logs.detail.title')}>
        {deleteMutation.isIdle && (
          <EmptyState
            glyph={Book}
            title={t('logs.detail.missingTitle')}
            message={t('logs.detail.missingMessage')}>
            <Button label={t('common.dismiss')} onPress={navigation.goBack} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={t('logs.detail.title')}
      action={
        canEdit && (
          <IconButton
            glyph={Trash}
            variant="outlined"
            label={t('logs.detail.delete')}
            onPress={confirmDeletion}
          />
        )
      }
      footer={
        canEdit && (
          <Button
            label={t(hasDraft ? 'logs.detail.resume' : 'logs.detail.edit')}
            onPress={() => navigation.navigate('LogEditor', {logId})}
          />
        )
      }>
      <Card>
        <View>
          <AppText role="heading" variant="subtitle">
            {getStandName(log.standId)}
          </AppText>
          <AppText color="muted">{formatDate(log.date, 'full')}</AppText>
          <AppText color="muted">
            {joinDetails([t(`slots.long.${log.slot}`), formatTimeRange(log)])}
          </AppText>
        </View>
        <View className="flex-row items-center gap-3">
          <Avatar name={memberName} />
          <AppText variant="strong" className="flex-1">
            {memberName}
          </AppText>
          {log.isPending && <PendingBadge />}
        </View>
      </Card>
      <LogRecords log={log} />
      <LogWeather log={log} />
    </Screen>
  );
}
