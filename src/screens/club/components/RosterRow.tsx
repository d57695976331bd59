import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {ListRow} from '../../../components/ListRow';
import type {Tone} from '../../../components/tones';
import type {RosterEntry} from '../../../domain/roster';
import {useCurrentUser} from '../../../hooks/contexts';
import {useStandNames} from '../../../hooks/useClubRecords';
import {usePalette} from '../../../theme/ThemeScope';

interface RosterRowProps {
  entry: RosterEntry;
  isBusy: boolean;
  onPress(): void;
}

function useMemberStatus({huntCount, unresolvedCheckIn}: RosterEntry): {
  text: string;
  tone?: Tone;
} {
  const {t} = useTranslation('translation', {keyPrefix: 'club.roster'});
  const getStandName = useStandNames();
  if (unresolvedCheckIn) {
    const stand = getStandName(unresolvedCheckIn.standId);
    return unresolvedCheckIn.endedAt === null
      ? {text: t('onStand', {stand}), tone: 'accent'}
      : {text: t('notCheckedOut', {stand}), tone: 'warning'};
  }
  return {
    text:
      huntCount === null
        ? t('countingHunts')
        : t('huntCount', {count: huntCount}),
  };
}

export function RosterRow({entry, isBusy, onPress}: RosterRowProps): ReactNode {
  const {t} = useTranslation();
  const {muted} = usePalette();
  const {userId, name, role} = entry;
  const isCurrentUser = useCurrentUser().id === userId;
  const status = useMemberStatus(entry);
  return (
    <ListRow
      title={isCurrentUser ? t('club.roster.ownName', {name}) : name}
      subtitle={status.text}
      aria-busy={isBusy}
      leading={<Avatar name={name} tone={status.tone} />}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={muted} />
        ) : (
          role !== 'member' && <Badge label={t(`roles.${role}`)} />
        )
      }
      onPress={onPress}
    />
  );
}
