import {useNavigation} from '@react-navigation/native';
import Eye from 'iconsax-react-nativejs/dist/cjs/Eye';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {Avatar} from '../../components/Avatar';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {StandGlyph} from '../../components/glyphs';
import {LinkButton} from '../../components/LinkButton';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {notifySuccess} from '../../components/Toast';
import {buildCheckInDraft, findCheckInDraft} from '../../domain/logDrafts';
import type {CheckIn} from '../../domain/records';
import {applyWeatherEdits} from '../../domain/weather';
import {useStandNames} from '../../hooks/useClubRecords';
import {useClubTime, useToday} from '../../hooks/useClubTime';
import {useLogDrafts, useUpdateTally} from '../../hooks/useLogDrafts';
import {useSaveLog} from '../../hooks/useLogMutations';
import {useLogs} from '../../hooks/useLogs';
import {summarizeSightings} from '../../i18n/animals';
import {formatHuntTimes} from '../../i18n/hunts';

interface LogOfferSheetProps {
  checkIn: CheckIn;
  onClose(): void;
}

/** Offers to log the hunt that has just ended. A tally that is not saved stays a draft. */
export function LogOfferSheet({
  checkIn,
  onClose,
}: LogOfferSheetProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs'});
  const navigation = useNavigation();
  const getStandName = useStandNames();
  const today = useToday();
  const clubTime = useClubTime();
  const [newLogId] = useState(() => generateUuid());
  const drafts = useLogDrafts();
  const logs = useLogs();
  const saveMutation = useSaveLog();
  const {mutate: updateTally} = useUpdateTally(checkIn);

  const recordedDraft = findCheckInDraft(
    checkIn,
    drafts ?? [],
    logs ?? [],
    clubTime.timezone,
  );
  const newDraft = buildCheckInDraft(newLogId, checkIn, clubTime);
  const draft = {...(recordedDraft ?? newDraft), endTime: newDraft.endTime};
  const hasAnimals = draft.sightings.length + draft.harvests.length > 0;

  function saveDraft(): void {
    saveMutation.mutate(
      {draft, weather: applyWeatherEdits(null, draft.weatherEdits)},
      {
        onSuccess: () => {
          notifySuccess(t('saved'));
          onClose();
        },
      },
    );
  }

  function storeEndTime(onStored: () => void): void {
    updateTally(sightings => sightings, {onSettled: onStored});
  }

  function postponeLog(): void {
    if (drafts?.some(({id}) => id === draft.id)) {
      storeEndTime(onClose);
    } else {
      onClose();
    }
  }

  function openEditor(): void {
    storeEndTime(() => {
      onClose();
      navigation.navigate('LogEditor', {checkInId: checkIn.id});
    });
  }

  return (
    <Sheet title={t('offer.title')} onClose={postponeLog}>
      <ListCard>
        <ListRow
          title={getStandName(draft.standId)}
          subtitle={formatHuntTimes(draft, today)}
          leading={<Avatar glyph={StandGlyph} />}
        />
        {hasAnimals && (
          <ListRow
            title={summarizeSightings(draft)}
            leading={<Avatar glyph={Eye} tone="accent" />}
          />
        )}
      </ListCard>
      <Button
        label={t(hasAnimals ? 'offer.save' : 'offer.sawNothing')}
        isLoading={!drafts || !logs || saveMutation.isPending}
        onPress={saveDraft}
      />
      <Button
        label={t(hasAnimals ? 'offer.addDetails' : 'offer.addSightings')}
        variant="secondary"
        onPress={openEditor}
      />
      <LinkButton
        label={t(hasAnimals ? 'offer.finishLater' : 'offer.notNow')}
        color="muted"
        onPress={postponeLog}
      />
    </Sheet>
  );
}
