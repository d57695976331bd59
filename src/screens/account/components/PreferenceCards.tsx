import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../../components/AppText';
import {Badge} from '../../../components/Badge';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import type {Schemas} from '../../../domain/records';
import {useUpdateNotificationPreferences} from '../../../hooks/useNotificationPreferences';
import type {
  NotificationPreferences,
  PreferenceUpdate,
} from '../../../services/notifications';

const GROUP_NAMES = ['bookings', 'membership', 'checkIns'] as const;

interface PreferenceSwitchProps extends Omit<PreferenceUpdate, 'value'> {
  savedValue: boolean;
}

function PreferenceSwitch({
  name,
  savedValue,
  clubId,
}: PreferenceSwitchProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account.alerts'});
  const update = useUpdateNotificationPreferences();
  return (
    <SwitchRow
      title={t(`${name}.title`)}
      subtitle={t(`${name}.explanation`)}
      value={update.isPending ? update.variables.value : savedValue}
      onChange={value => update.mutate({clubId, name, value})}
    />
  );
}

function ClubPreferenceCard({
  club,
}: {
  club: Schemas['ClubPreferenceResponse'];
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'account.alerts'});
  return (
    <ListCard>
      <AppText role="heading" variant="label" color="link" className="mt-2">
        {club.clubName}
      </AppText>
      <PreferenceSwitch
        clubId={club.clubId}
        name="bookingAlerts"
        savedValue={club.bookingAlerts}
      />
      {club.overdueAlertsRequired ? (
        <ListRow
          title={t('overdueAlerts.title')}
          subtitle={t('overdueAlerts.required')}
          trailing={<Badge label={t('alwaysOn')} />}
        />
      ) : (
        <PreferenceSwitch
          clubId={club.clubId}
          name="overdueAlerts"
          savedValue={club.overdueAlerts}
        />
      )}
    </ListCard>
  );
}

export function PreferenceCards({
  preferences,
}: {
  preferences: NotificationPreferences;
}): ReactNode {
  return (
    <>
      <ListCard>
        {GROUP_NAMES.map(name => (
          <PreferenceSwitch
            key={name}
            name={name}
            savedValue={preferences[name]}
          />
        ))}
      </ListCard>
      {preferences.clubs.map(club => (
        <ClubPreferenceCard key={club.clubId} club={club} />
      ))}
    </>
  );
}
