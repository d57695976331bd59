import {t} from 'i18next';
import {RECENT_DAY_COUNT, type RecentUse} from '../domain/recentUse';

/** "Last hunted 2 days ago, 5 sits in 14 days". */
export function describeRecentUse({
  daysSinceLastHunt,
  recentHuntCount,
}: RecentUse): string {
  if (daysSinceLastHunt === null) {
    return t('conditions.recentUse.never');
  }
  return t('conditions.recentUse.summary', {
    lastHunt: t('conditions.recentUse.lastHunt', {count: daysSinceLastHunt}),
    count: recentHuntCount,
    dayCount: RECENT_DAY_COUNT,
  });
}
