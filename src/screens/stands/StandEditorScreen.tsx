import {zodResolver} from '@hookform/resolvers/zod';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {FormTextField} from '../../components/FormTextField';
import {StandGlyph} from '../../components/glyphs';
import {Screen} from '../../components/Screen';
import {notifySuccess} from '../../components/Toast';
import type {Stand} from '../../domain/records';
import {useIsOffline, useStandsById} from '../../hooks/useClubRecords';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useSaveStand} from '../../hooks/useSaveStand';
import type {ScreenProps} from '../../navigation/stack';
import {
  MAX_STAND_COUNT,
  standSchema,
  type StandValues,
} from '../../validation/stand';
import {OutsideBoundaryNotice} from './components/OutsideBoundaryNotice';
import {PositionPicker} from './components/PositionPicker';
import {PositionPreview} from './components/PositionPreview';
import {NameField, TypeField, WindField} from './components/StandFields';

function buildDefaultValues(stand?: Stand): StandValues {
  return {
    name: stand?.name ?? '',
    type: stand?.type ?? 'ladder',
    preferredWindSectors: stand?.preferredWindSectors ?? [],
    notes: stand?.notes ?? '',
  };
}

/** A new stand starts on the map, and an existing one on its form. */
export function StandEditorScreen({
  navigation,
  route,
}: ScreenProps<'StandEditor'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'standEditor'});
  const [standId] = useState(() => route.params?.standId ?? generateUuid());
  const standsById = useStandsById();
  const [stand] = useState(standsById.get(standId));
  const [position, setPosition] = useState(
    stand ? {lat: stand.lat, lng: stand.lng} : null,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(!stand);
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(standSchema),
    defaultValues: buildDefaultValues(stand),
  });
  const saveMutation = useSaveStand(standId);
  const isOffline = useIsOffline();
  const isMoved = position?.lat !== stand?.lat || position?.lng !== stand?.lng;
  const allowNavigation = useDiscardGuard(formState.isDirty || isMoved);

  function handleSaved(name: string): void {
    allowNavigation();
    notifySuccess(t(isOffline ? 'savedOffline' : 'saved', {name}));
    navigation.goBack();
  }

  if (!standsById.has(standId) && standsById.size >= MAX_STAND_COUNT) {
    return (
      <Screen title={t('newTitle')}>
        <EmptyState
          glyph={StandGlyph}
          title={t('limit.title')}
          message={t('limit.message', {max: MAX_STAND_COUNT})}>
          <Button
            label={t('limit.action')}
            onPress={() => navigation.popTo('Stands')}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (isPickerOpen || !position) {
    return (
      <PositionPicker
        standId={standId}
        position={position}
        onChange={setPosition}
        onDone={() => setIsPickerOpen(false)}
      />
    );
  }

  const submitForm = handleSubmit(values =>
    saveMutation.mutate(
      {...values, ...position},
      {onSuccess: () => handleSaved(values.name)},
    ),
  );
  return (
    <Screen
      title={t(stand ? 'editTitle' : 'newTitle')}
      footer={
        <Button
          label={t('save')}
          isLoading={saveMutation.isPending}
          onPress={submitForm}
        />
      }>
      <PositionPreview
        standId={standId}
        position={position}
        onPress={() => setIsPickerOpen(true)}
      />
      <OutsideBoundaryNotice position={position} />
      <NameField control={control} standId={standId} />
      <TypeField control={control} />
      <WindField control={control} />
      <FormTextField
        control={control}
        name="notes"
        label={t('notes')}
        placeholder={t('notesPlaceholder')}
        multiline
      />
    </Screen>
  );
}
