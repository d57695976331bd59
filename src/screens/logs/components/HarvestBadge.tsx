import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import type {Harvest} from '../../../domain/records';
import {summarizeHarvests} from '../../../i18n/animals';

export function HarvestBadge({harvests}: {harvests: Harvest[]}): ReactNode {
  return (
    <View className="max-w-36">
      <Badge label={summarizeHarvests(harvests)} tone="accent" />
    </View>
  );
}
