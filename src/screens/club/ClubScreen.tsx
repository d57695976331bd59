import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {Deferred} from '../../components/Deferred';
import {useTabBarInset} from '../../components/insets';
import {TabScreen} from '../../components/Screen';
import {useClub} from '../../hooks/useClubRecords';
import {NotificationsButton} from '../notifications/NotificationsButton';
import {SyncBanner} from '../sync/SyncBanner';
import {ClubMenu} from './components/ClubMenu';
import {MembershipCard} from './components/MembershipCard';
import {RosterList} from './components/RosterList';

export function ClubScreen(): ReactNode {
  const navigation = useNavigation();
  const {name} = useClub();
  const paddingBottom = useTabBarInset();
  return (
    <TabScreen
      title={name}
      action={<NotificationsButton />}
      isScrollable={false}>
      <RosterList
        paddingBottom={paddingBottom}
        header={
          <>
            <SyncBanner />
            <ClubMenu />
          </>
        }
        footer={
          <Deferred>
            <MembershipCard />
          </Deferred>
        }
        onSelect={({userId}) => navigation.navigate('SeasonSummary', {userId})}
      />
    </TabScreen>
  );
}
