import Cup from 'iconsax-react-nativejs/dist/cjs/Cup';
import type {ReactNode} from 'react';
import {Avatar} from '../../../components/Avatar';
import {ListRow} from '../../../components/ListRow';
import type {Harvest} from '../../../domain/records';
import {useClub} from '../../../hooks/useClubRecords';
import {formatHarvest, formatHarvestDetails} from '../../../i18n/animals';

export function HarvestRow({
  harvest,
  onPress,
}: {
  harvest: Harvest;
  onPress?(): void;
}): ReactNode {
  const {units} = useClub();
  return (
    <ListRow
      title={formatHarvest(harvest)}
      subtitle={formatHarvestDetails(harvest, units)}
      leading={<Avatar glyph={Cup} tone="accent" />}
      onPress={onPress}
    />
  );
}
