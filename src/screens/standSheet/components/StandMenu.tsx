import {useNavigation} from '@react-navigation/native';
import Archive from 'iconsax-react-nativejs/dist/cjs/ArchiveBox';
import Edit from 'iconsax-react-nativejs/dist/cjs/Edit2';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {requestConfirmation} from '../../../components/Confirmation';
import {MoreGlyph, StandGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {OptionSheet, type Option} from '../../../components/OptionSheet';
import {notifySuccess} from '../../../components/Toast';
import type {Stand} from '../../../domain/records';
import {hasSlotEnded} from '../../../domain/slots';
import {useClubRequest} from '../../../hooks/useClubMutations';
import {useClubRecords} from '../../../hooks/useClubRecords';
import {useCurrentSlot} from '../../../hooks/useClubTime';
import {useOfflineHint} from '../../../hooks/useOfflineHint';
import {archiveStand, restoreStand} from '../../../services/stands';

/** An admin's actions on a stand. */
export function StandMenu({
  stand,
  onLeave,
}: {
  stand: Stand;
  onLeave(): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standSheet.menu'});
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const bookings = useClubRecords('bookings');
  const currentSlot = useCurrentSlot();
  const archiveMutation = useClubRequest(archiveStand);
  const restoreMutation = useClubRequest(restoreStand);
  const description = useOfflineHint();

  function openEditor(): void {
    onLeave();
    navigation.navigate('StandEditor', {standId: stand.id});
  }

  async function confirmArchiving(): Promise<void> {
    const {length: count} = bookings.filter(
      booking =>
        booking.standId === stand.id && !hasSlotEnded(booking, currentSlot),
    );
    const isConfirmed = await requestConfirmation({
      title: t('archiveTitle', {stand: stand.name}),
      message: t('archiveMessage', {count}),
      confirmLabel: t('archive'),
    });
    if (isConfirmed) {
      archiveMutation.mutate(stand.id, {
        onSuccess: () => {
          notifySuccess(t('archived', {stand: stand.name}));
          onLeave();
        },
      });
    }
  }

  const options: Option<() => void>[] = [
    {value: openEditor, label: t('edit'), glyph: Edit},
    stand.archived
      ? {
          value: () => restoreMutation.mutate(stand.id),
          label: t('restore'),
          description,
          glyph: StandGlyph,
        }
      : {
          value: confirmArchiving,
          label: t('archive'),
          description,
          glyph: Archive,
          isDestructive: true,
        },
  ];

  return (
    <>
      <IconButton
        glyph={MoreGlyph}
        label={t('title')}
        isLoading={archiveMutation.isPending || restoreMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('title')}
          options={options}
          onSelect={runAction => runAction()}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
