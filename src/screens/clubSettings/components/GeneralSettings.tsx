import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import Edit from 'iconsax-react-nativejs/dist/cjs/Edit2';
import Ruler from 'iconsax-react-nativejs/dist/cjs/Ruler';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {OptionSheet} from '../../../components/OptionSheet';
import {notifySuccess} from '../../../components/Toast';
import type {Schemas, Units} from '../../../domain/records';
import {getNonLeapDate} from '../../../domain/seasonStart';
import {useClubRequest} from '../../../hooks/useClubMutations';
import {useClub, useIsAdmin} from '../../../hooks/useClubRecords';
import {formatDate} from '../../../i18n/dates';
import {updateClub} from '../../../services/clubs';
import {RenameSheet} from './RenameSheet';
import {SeasonStartSheet} from './SeasonStartSheet';
import {TimezoneRow} from './TimezoneRow';

const UNIT_SYSTEMS: readonly Units[] = ['imperial', 'metric'];

type Setting = 'name' | 'seasonStart' | 'units';

export function GeneralSettings(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'clubSettings'});
  const [openSetting, setOpenSetting] = useState<Setting | null>(null);
  const club = useClub();
  const isAdmin = useIsAdmin();
  const update = useClubRequest(updateClub);
  const pendingRequest = update.isPending ? update.variables : {};
  const closeSheet = (): void => setOpenSetting(null);

  function saveSettings(request: Schemas['ClubUpdateRequest']): void {
    update.mutate(request, {
      onSuccess: () => {
        // The user may have opened another setting while the request was in flight.
        setOpenSetting(setting =>
          setting && setting in request ? null : setting,
        );
        notifySuccess(t('saved'));
      },
    });
  }

  const rows = [
    {setting: 'name', glyph: Edit, text: club.name},
    {
      setting: 'seasonStart',
      glyph: Calendar,
      text: formatDate(getNonLeapDate(club.seasonStart), 'monthDay'),
    },
    {setting: 'units', glyph: Ruler, text: t(`unitSystems.${club.units}`)},
  ] as const;

  return (
    <ListCard>
      {rows.map(({setting, glyph, text}) => (
        <ListRow
          key={setting}
          title={t(setting)}
          subtitle={setting in pendingRequest ? t('saving') : text}
          leading={<Avatar glyph={glyph} />}
          onPress={isAdmin ? () => setOpenSetting(setting) : undefined}
        />
      ))}
      <TimezoneRow
        timezone={club.timezone}
        isSaving={'timezone' in pendingRequest}
        onChange={isAdmin ? timezone => saveSettings({timezone}) : undefined}
      />
      {openSetting === 'name' && (
        <RenameSheet
          initialName={club.name}
          isSaving={'name' in pendingRequest}
          onSave={name => saveSettings({name})}
          onClose={closeSheet}
        />
      )}
      {openSetting === 'seasonStart' && (
        <SeasonStartSheet
          initialSeasonStart={club.seasonStart}
          isSaving={'seasonStart' in pendingRequest}
          onSave={seasonStart => saveSettings({seasonStart})}
          onClose={closeSheet}
        />
      )}
      {openSetting === 'units' && (
        <OptionSheet
          title={t('units')}
          options={UNIT_SYSTEMS.map(value => ({
            value,
            label: t(`unitSystems.${value}`),
          }))}
          selectedValue={club.units}
          onSelect={units => saveSettings({units})}
          onClose={closeSheet}
        />
      )}
    </ListCard>
  );
}
