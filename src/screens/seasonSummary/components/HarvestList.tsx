import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {PagedRows} from '../../../components/PagedRows';
import type {
  SeasonSummary,
  SummarySubject,
} from '../../../domain/seasonSummary';
import {
  useClub,
  useMemberNames,
  useStandNames,
} from '../../../hooks/useClubRecords';
import {formatHarvest, formatHarvestDetails} from '../../../i18n/animals';
import {formatDate} from '../../../i18n/dates';
import {joinDetails} from '../../../i18n/text';

interface HarvestListProps {
  subject: SummarySubject;
  harvests: SeasonSummary['harvests'];
}

export function HarvestList({subject, harvests}: HarvestListProps): ReactNode {
  const navigation = useNavigation();
  const {units} = useClub();
  const getMemberName = useMemberNames();
  const getStandName = useStandNames();
  return (
    <Card>
      <PagedRows rows={harvests}>
        {({harvest, log}) => (
          <View key={harvest.id} className="-my-1.5">
            <ListRow
              title={formatHarvest(harvest)}
              subtitle={joinDetails([
                formatDate(log.date, 'monthDay'),
                subject.standId
                  ? getMemberName(log.userId)
                  : getStandName(log.standId),
                formatHarvestDetails({...harvest, time: null}, units),
              ])}
              onPress={() => navigation.navigate('LogDetail', {logId: log.id})}
            />
          </View>
        )}
      </PagedRows>
    </Card>
  );
}
