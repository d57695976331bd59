import {zodResolver} from '@hookform/resolvers/zod';
import Trash from 'iconsax-react-nativejs/dist/cjs/Trash';
import {useState, type ReactNode} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {requestConfirmation} from '../../components/Confirmation';
import {FormTextField} from '../../components/FormTextField';
import {IconButton} from '../../components/IconButton';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {notifyFailure, notifySuccess} from '../../components/Toast';
import type {LogDraft} from '../../domain/logDrafts';
import type {HuntLog} from '../../domain/records';
import {useSyncEngine} from '../../hooks/contexts';
import {useClub} from '../../hooks/useClubRecords';
import {useDraftWeather} from '../../hooks/useDraftWeather';
import {useDiscardDraft, useLogDrafts} from '../../hooks/useLogDrafts';
import {useLog} from '../../hooks/useLogIndexes';
import {useSaveLog} from '../../hooks/useLogMutations';
import {useLogs} from '../../hooks/useLogs';
import {useIsPickingPhotos} from '../../hooks/usePickPhotos';
import type {LogParams} from '../../navigation/routes/logs';
import type {ScreenProps} from '../../navigation/stack';
import {buildHuntLogSchema} from '../../validation/huntLog';
import {HarvestsCard} from './components/HarvestsCard';
import {HuntCard} from './components/HuntCard';
import {PhotosCard} from './components/PhotosCard';
import {SightingsCard} from './components/SightingsCard';
import {WeatherEditor} from './components/WeatherEditor';
import {useDraftAutosave} from './hooks/useDraftAutosave';
import {useInitialDraft} from './hooks/useInitialDraft';

interface LogFormProps {
  params: NonNullable<LogParams['LogEditor']>;
  drafts: LogDraft[];
  logs: HuntLog[];
}

function LogForm({params, drafts, logs}: LogFormProps): ReactNode {
  const {t} = useTranslation();
  const engine = useSyncEngine();
  const {timezone} = useClub();
  const {
    control,
    watch,
    setValue,
    getValues,
    trigger,
    handleSubmit,
    formState,
  } = useForm({
    resolver: zodResolver(
      buildHuntLogSchema(() => ({nowMs: engine.getTimeMs(), timezone})),
    ),
    defaultValues: useInitialDraft(params, drafts, logs),
    mode: 'onChange',
  });
  const draft = watch();
  const log = useLog(draft.id);
  const [isEdit] = useState(log !== undefined);
  const draftWeather = useDraftWeather(draft);
  const closeEditor = useDraftAutosave(draft);
  const isPickingPhotos = useIsPickingPhotos();
  const saveMutation = useSaveLog();
  const {mutate: discardDraft} = useDiscardDraft();
  // The server removes free text from a log whose author deleted their account.
  const hasNotes = log?.userId !== null;

  function updateDraft(fields: Partial<LogDraft>): void {
    for (const [name, value] of Object.entries(fields)) {
      setValue(name as keyof LogDraft, value);
    }
    trigger(formState.isSubmitted ? undefined : 'startTime');
  }

  const submitDraft = handleSubmit(
    validDraft =>
      saveMutation.mutate(
        {draft: validDraft, weather: draftWeather.weather},
        {
          onSuccess: () => {
            notifySuccess(t('logs.saved'));
            closeEditor();
          },
        },
      ),
    // The invalid field may be scrolled out of view.
    errors => notifyFailure(String(Object.values(errors)[0].message)),
  );

  async function confirmDraftDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('logEditor.discard.title'),
      message: t(
        isEdit ? 'logEditor.discard.editMessage' : 'logEditor.discard.message',
      ),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
    });
    if (isConfirmed) {
      discardDraft(draft, {onSuccess: closeEditor});
    }
  }

  return (
    <Screen
      title={t(isEdit ? 'logs.detail.edit' : 'logs.logHunt')}
      action={
        drafts.some(({id}) => id === draft.id) && (
          <IconButton
            glyph={Trash}
            variant="outlined"
            label={t('logEditor.discard.action')}
            onPress={confirmDraftDiscard}
          />
        )
      }
      footer={
        <Button
          label={t('logEditor.save')}
          isLoading={saveMutation.isPending || saveMutation.isSuccess}
          isDisabled={isPickingPhotos}
          onPress={submitDraft}
        />
      }>
      <HuntCard
        draft={draft}
        error={
          (formState.errors.standId ?? formState.errors.startTime)?.message
        }
        onChange={updateDraft}
      />
      {draft.standId !== '' && (
        <WeatherEditor
          {...draftWeather}
          onEdit={edits =>
            updateDraft({weatherEdits: {...draft.weatherEdits, ...edits}})
          }
        />
      )}
      <SightingsCard
        sightings={draft.sightings}
        defaultTime={draft.startTime}
        hasNotes={hasNotes}
        onUpdate={update =>
          updateDraft({sightings: update(getValues('sightings'))})
        }
      />
      <HarvestsCard
        harvests={draft.harvests}
        defaultTime={draft.startTime}
        onChange={harvests => updateDraft({harvests})}
      />
      <PhotosCard draft={draft} onChange={updateDraft} />
      {hasNotes && (
        <FormTextField
          control={control}
          name="notes"
          label={t('logs.sections.notes')}
          placeholder={t('logEditor.notesPlaceholder')}
          multiline
          // iOS keeps a multiline field above the keyboard only if it does not scroll itself.
          scrollEnabled={false}
        />
      )}
    </Screen>
  );
}

export function LogEditorScreen({route}: ScreenProps<'LogEditor'>): ReactNode {
  const {t} = useTranslation();
  const {params = {}} = route;
  const drafts = useLogDrafts();
  const logs = useLogs();
  return drafts && logs ? (
    <LogForm key={params.logId} params={params} drafts={drafts} logs={logs} />
  ) : (
    <Screen title={t('logs.logHunt')}>
      <Skeleton />
    </Screen>
  );
}
