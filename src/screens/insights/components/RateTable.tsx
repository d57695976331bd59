import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, type AppTextProps} from '../../../components/AppText';
import {ExpandButton} from '../../../components/ExpandButton';
import {compareByRate, type HuntGroup} from '../../../domain/huntCounts';
import {describeRate, formatRate} from '../../../i18n/huntCounts';
import {formatCount} from '../../../i18n/text';

const COLLAPSED_ROW_COUNT = 3;
const COLUMN_CLASSES = [
  'flex-[7]',
  'flex-[4] text-right',
  'flex-[4.4] text-right',
  'flex-[5.8] text-right',
];

interface RateTableProps<Key> {
  groups: HuntGroup<Key>[];
  bestGroup?: HuntGroup<Key>;
  formatKey(key: Key): string;
}

function TableCells({
  cells,
  ...textProps
}: AppTextProps & {cells: string[]}): ReactNode {
  return cells.map((cell, index) => (
    <AppText key={index} className={COLUMN_CLASSES[index]} {...textProps}>
      {cell}
    </AppText>
  ));
}

/** Each group's total, hunt count and rate, best first. */
export function RateTable<Key extends string | number>({
  groups,
  bestGroup,
  formatKey,
}: RateTableProps<Key>): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is taller than the single row that it would hide.
  const canCollapse = groups.length > COLLAPSED_ROW_COUNT + 1;
  const visibleGroups = [...groups]
    .sort(compareByRate)
    .slice(0, canCollapse && !isExpanded ? COLLAPSED_ROW_COUNT : undefined);

  return (
    <View>
      <View aria-hidden className="flex-row pb-1.5">
        <TableCells
          variant="badge"
          color="muted"
          cells={[
            '',
            t('insights.table.seen'),
            t('insights.table.hunts'),
            t('insights.table.perHunt'),
          ]}
        />
      </View>
      {visibleGroups.map(group => (
        <View
          key={group.key}
          accessible
          role="group"
          aria-label={t('insights.table.row', {
            group: formatKey(group.key),
            sightingCount: group.sightingCount,
            rate: describeRate(group),
          })}
          className="flex-row border-t border-border py-1.5">
          <TableCells
            variant={group === bestGroup ? 'label' : 'caption'}
            color={group === bestGroup ? 'link' : 'foreground'}
            cells={[
              formatKey(group.key),
              formatCount(group.sightingCount),
              formatCount(group.huntCount),
              formatRate(group),
            ]}
          />
        </View>
      ))}
      {canCollapse && (
        <View className="-mb-2">
          <ExpandButton
            isExpanded={isExpanded}
            rowCount={groups.length}
            onChange={setIsExpanded}
          />
        </View>
      )}
    </View>
  );
}
