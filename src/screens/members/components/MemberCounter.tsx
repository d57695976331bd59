import UserAdd from 'iconsax-react-nativejs/dist/cjs/UserAdd';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {MAX_FREE_MEMBER_COUNT} from '../../../domain/roster';
import {useClubRequest} from '../../../hooks/useClubMutations';
import {useClub} from '../../../hooks/useClubRecords';
import {useRosterMembers} from '../../../hooks/useRoster';
import {createInvite} from '../../../services/invites';
import {useShareInvite} from '../hooks/useShareInvite';

function CapacityMeter({memberCount}: {memberCount: number}): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({length: MAX_FREE_MEMBER_COUNT}, (_, index) => (
        <View
          key={index}
          className={`h-2 flex-1 rounded-full ${index < memberCount ? 'bg-chart-am' : 'bg-surface-raised'}`}
        />
      ))}
    </View>
  );
}

export function MemberCounter(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'members'});
  const {unlocked} = useClub();
  const memberCount = useRosterMembers().length;
  const creation = useClubRequest(createInvite);
  const shareInvite = useShareInvite();

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5">
          <AppText variant={unlocked ? 'subtitle' : 'title'}>
            {unlocked
              ? t('unlimited')
              : t('counter', {total: memberCount, max: MAX_FREE_MEMBER_COUNT})}
          </AppText>
          <AppText variant="caption" color="muted">
            {unlocked
              ? t('memberCount', {count: memberCount})
              : t('counterUnit')}
          </AppText>
        </View>
        <Button
          label={t('invite')}
          variant="accent"
          glyph={UserAdd}
          isLoading={creation.isPending}
          onPress={() => creation.mutate(undefined, {onSuccess: shareInvite})}
        />
      </View>
      {!unlocked && <CapacityMeter memberCount={memberCount} />}
    </Card>
  );
}
