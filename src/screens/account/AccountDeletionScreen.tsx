import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {requestConfirmation} from '../../components/Confirmation';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {notifySuccess} from '../../components/Toast';
import {useClubs} from '../../hooks/useClubs';
import {useIsExporting} from '../../hooks/useExports';
import {useDeleteAccount} from '../../hooks/useSignOut';
import {useUnfinishedWork} from '../../hooks/useUnfinishedWork';
import type {ScreenProps} from '../../navigation/stack';
import {ConnectionError} from '../../services/errors';
import {OwnRecordsButton} from '../exports/ExportButtons';
import {OwnedClubsCard} from './components/OwnedClubsCard';
import {UnfinishedWorkNotices} from './components/UnfinishedWorkNotices';

const CONSEQUENCES = [
  {name: 'access', glyph: People},
  {name: 'purge', glyph: Trash},
  {name: 'logs', glyph: Book},
] as const;

export function AccountDeletionScreen({
  navigation,
}: ScreenProps<'AccountDeletion'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account.deletion'});
  const {data: clubs = [], error, refetch: refetchClubs} = useClubs();
  const {data: workByClub} = useUnfinishedWork();
  const deletion = useDeleteAccount(() => notifySuccess(t('done')));
  const isExporting = useIsExporting();
  const ownedClubs = clubs.filter(club => club.role === 'owner');
  useEffect(
    () => navigation.addListener('focus', () => refetchClubs()),
    [navigation, refetchClubs],
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('confirm.title'),
      message: t('confirm.message'),
      confirmLabel: t('confirm.action'),
      cancelLabel: t('confirm.cancel'),
    });
    if (isConfirmed) {
      // After `owns_club`, the refreshed list shows the club that blocks the deletion.
      deletion.mutate(undefined, {onError: () => refetchClubs()});
    }
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <OwnRecordsButton />
          <Button
            label={t('title')}
            variant="danger"
            isDisabled={ownedClubs.length > 0 || isExporting}
            isLoading={deletion.isPending}
            onPress={confirmDeletion}
          />
        </>
      }>
      {error instanceof ConnectionError && (
        <Notice glyph={CloudCross} message={t('offline')} />
      )}
      {ownedClubs.length > 0 && <OwnedClubsCard clubs={ownedClubs} />}
      {workByClub?.map(work => (
        <UnfinishedWorkNotices key={work.club.id} work={work} />
      ))}
      <SectionHeader title={t('consequences')} />
      <ListCard>
        {CONSEQUENCES.map(({name, glyph}) => (
          <ListRow
            key={name}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.explanation`)}
            leading={<Avatar glyph={glyph} />}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
