import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {SectionHeader} from '../../../components/SectionHeader';
import {Sheet} from '../../../components/Sheet';
import {ALERT_DELAY_MS, isDue, isOverdue} from '../../../domain/checkIns';
import {useNextDueCheckIn} from '../../../hooks/useCheckIns';
import {useClub} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';
import {useInstantText} from '../../../hooks/useInstantText';
import {openClub} from '../../../navigation/clubNavigation';
import {setFollowUpCheckIn} from '../../../store/checkInFollowUpStore';
import {useClubStore} from '../../../store/clubStore';
import {CheckOutButton} from './CheckOutButton';
import {ExtensionChips} from './ExtensionChips';

/** Asks once per launch and expected check-out time, from that time on. */
export function CheckOutPrompt(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.prompt'});
  const [dismissedDueAtMs, setDismissedDueAtMs] = useState<number>();
  const checkIn = useNextDueCheckIn();
  const nowMs = useCurrentTimeMs();
  const club = useClub();
  const isClubSelected = useClubStore(state => state.clubId === club.id);
  const formatTime = useInstantText();

  if (!checkIn || !isDue(checkIn, nowMs)) {
    return null;
  }
  const dueAtMs = Date.parse(checkIn.expectedCheckOutAt);
  const dismissPrompt = (): void => setDismissedDueAtMs(dueAtMs);
  return (
    dueAtMs !== dismissedDueAtMs && (
      <Sheet title={t('title')} isDismissible={false} onClose={dismissPrompt}>
        <AppText>{t('dueTime', {time: formatTime(dueAtMs)})}</AppText>
        <AppText color="muted">
          {t(isOverdue(checkIn, nowMs) ? 'overdue' : 'due', {
            club: club.name,
            alertTime: formatTime(dueAtMs + ALERT_DELAY_MS),
          })}
        </AppText>
        <Card>
          <SectionHeader title={t('stillOut')} />
          <ExtensionChips
            checkIn={checkIn}
            onExtended={() => setFollowUpCheckIn(checkIn.id)}
          />
        </Card>
        <CheckOutButton
          checkIn={checkIn}
          // The log editor that may follow opens in the selected club.
          onCheckedOut={isClubSelected ? undefined : () => openClub(club.id)}
        />
        <Button
          label={t('dismiss')}
          variant="secondary"
          onPress={dismissPrompt}
        />
      </Sheet>
    )
  );
}
