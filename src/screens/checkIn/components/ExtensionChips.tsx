import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {isValidCheckOutTime} from '../../../domain/checkOutTimes';
import type {CheckIn} from '../../../domain/records';
import {HOUR_MS} from '../../../domain/slots';
import {useExtendCheckIn} from '../../../hooks/useCheckInMutations';
import {useCurrentTimeMs} from '../../../hooks/useClubTime';

const EXTENSIONS = [
  {key: 'halfHour', durationMs: HOUR_MS / 2},
  {key: 'oneHour', durationMs: HOUR_MS},
  {key: 'twoHours', durationMs: 2 * HOUR_MS},
] as const;

export function ExtensionChips({
  checkIn,
  onExtended,
}: {
  checkIn: CheckIn;
  onExtended?(): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'checkIn.extend'});
  const nowMs = useCurrentTimeMs();
  const {mutate: extendCheckIn} = useExtendCheckIn(checkIn, onExtended);
  const baseMs = Math.max(nowMs, Date.parse(checkIn.expectedCheckOutAt));

  return (
    <View className="flex-row flex-wrap gap-2">
      {EXTENSIONS.filter(({durationMs}) =>
        isValidCheckOutTime(baseMs + durationMs, nowMs),
      ).map(({key, durationMs}) => (
        <Chip
          key={key}
          label={t(key)}
          onPress={() => extendCheckIn(baseMs + durationMs)}
        />
      ))}
    </View>
  );
}
