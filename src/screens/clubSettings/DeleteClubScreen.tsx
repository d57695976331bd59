import {zodResolver} from '@hookform/resolvers/zod';
import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {FormTextField} from '../../components/FormTextField';
import {Notice} from '../../components/Notice';
import {OfflineNotice} from '../../components/OfflineNotice';
import {Screen} from '../../components/Screen';
import {useUnresolvedCheckIns} from '../../hooks/useCheckIns';
import {useClub, useMemberNames} from '../../hooks/useClubRecords';
import {useExitClub} from '../../hooks/useClubs';
import {useIsExporting} from '../../hooks/useExports';
import {useRosterMembers} from '../../hooks/useRoster';
import {getErrorMessage} from '../../i18n/errorMessages';
import {deleteClub} from '../../services/clubs';
import {clubDeletionSchema} from '../../validation/club';
import {ClubArchiveButton} from '../exports/ExportButtons';

export function DeleteClubScreen(): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'clubSettings.deletion',
  });
  const club = useClub();
  const memberCount = useRosterMembers().length;
  const getMemberName = useMemberNames();
  const hunterIds = new Set(useUnresolvedCheckIns().map(row => row.userId));
  const isExporting = useIsExporting();
  const deletion = useExitClub(deleteClub, t('success', {club: club.name}));
  const {control, handleSubmit, setError} = useForm({
    resolver: zodResolver(clubDeletionSchema),
    defaultValues: {name: ''},
  });

  const submitForm = handleSubmit(({name}) =>
    deletion.mutate(name, {
      onError: error => setError('name', {message: getErrorMessage(error)}),
    }),
  );

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('name')}
            hint={club.name}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <Button
            label={t('confirm')}
            variant="danger"
            isLoading={deletion.isPending}
            isDisabled={isExporting}
            onPress={submitForm}
          />
        </>
      }>
      <OfflineNotice />
      {hunterIds.size > 0 && (
        <Notice
          glyph={Warning}
          title={t('checkInTitle', {
            names: [...hunterIds].map(getMemberName).join(', '),
          })}
          message={t('checkInWarning')}
        />
      )}
      <Card>
        <AppText role="heading" variant="heading" color="danger">
          {t('warningTitle')}
        </AppText>
        <AppText color="muted">
          {t('warning', {club: club.name, count: memberCount})}
        </AppText>
        {club.unlocked && <AppText color="muted">{t('unlockWarning')}</AppText>}
        <ClubArchiveButton club={club} />
      </Card>
    </Screen>
  );
}
