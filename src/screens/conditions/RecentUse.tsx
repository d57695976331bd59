import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import type {Stand} from '../../domain/records';
import {useStandActivity} from '../../hooks/useStandLogs';
import {describeRecentUse} from '../../i18n/recentUse';

export function RecentUse({stand}: {stand: Stand}): ReactNode {
  const {t} = useTranslation();
  const activity = useStandActivity(stand.id);
  if (!activity || activity.daysSinceLastHunt === null) {
    return null;
  }
  const {huntCount, sightingCount} = activity.seasonCounts;
  return (
    <View className="flex-row items-center gap-3">
      <Avatar glyph={Clock} />
      <View className="flex-1">
        <AppText variant="label">{describeRecentUse(activity)}</AppText>
        <AppText variant="caption" color="muted">
          {t('conditions.recentUse.season', {count: huntCount, sightingCount})}
        </AppText>
      </View>
    </View>
  );
}
