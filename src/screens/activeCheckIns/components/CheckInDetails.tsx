import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCoordinates} from '../../../domain/coordinates';
import type {CheckIn} from '../../../domain/records';
import {useStandsById} from '../../../hooks/useClubRecords';
import {useInstantText} from '../../../hooks/useInstantText';

function DetailRow({label, value}: {label: string; value: string}): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="label" selectable>
        {value}
      </AppText>
    </View>
  );
}

export function CheckInDetails({checkIn}: {checkIn: CheckIn}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'activeCheckIns'});
  const stand = useStandsById().get(checkIn.standId);
  const lastContactTime = useInstantText()(checkIn.lastContactAt);
  const {lat, lng} = checkIn;

  return (
    <View className="gap-1.5">
      <DetailRow label={t('lastContact')} value={lastContactTime} />
      {stand && (
        <DetailRow
          label={t('standPosition')}
          value={formatCoordinates(stand)}
        />
      )}
      {lat !== null && lng !== null && (
        <DetailRow
          label={t('devicePosition')}
          value={formatCoordinates({lat, lng})}
        />
      )}
    </View>
  );
}
