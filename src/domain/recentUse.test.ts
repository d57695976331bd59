import {buildHuntLog} from '../../test/builders';
import {getRecentUse} from './recentUse';

test('recent hunts are those of today and the 13 days before', () => {
  const logs = ['2026-10-31', '2026-11-12', '2026-11-01'].map(date =>
    buildHuntLog({date}),
  );

  expect(getRecentUse(logs, '2026-11-14')).toEqual({
    daysSinceLastHunt: 2,
    recentHuntCount: 2,
  });
});

test('a stand without logs has no last hunt', () => {
  expect(getRecentUse([], '2026-11-14').daysSinceLastHunt).toBeNull();
});
