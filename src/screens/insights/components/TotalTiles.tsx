import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCount} from '../../../i18n/huntCounts';

const TOTAL_NAMES = ['hunts', 'hours', 'seen', 'harvests'] as const;

type TotalTilesProps = Partial<Record<(typeof TOTAL_NAMES)[number], number>>;

/** A row with one tile for each total that is passed. */
export function TotalTiles(totals: TotalTilesProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights.totals'});
  return (
    <View className="flex-row gap-2">
      {TOTAL_NAMES.map(name => {
        const total = totals[name];
        return (
          total !== undefined && (
            <View
              key={name}
              accessible
              role="group"
              aria-label={`${t(name)}: ${formatCount(total)}`}
              className="flex-1 rounded-card border border-border bg-surface py-3 pl-4">
              <AppText variant="title" numberOfLines={1} adjustsFontSizeToFit>
                {formatCount(total)}
              </AppText>
              <AppText variant="caption" color="muted">
                {t(name)}
              </AppText>
            </View>
          )
        );
      })}
    </View>
  );
}
