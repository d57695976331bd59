import type {NotificationTarget} from '../services/notifications';
import {useClubStore} from '../store/clubStore';
import {selectSlot} from '../store/slotStore';
import {navigationRef} from './clubNavigation';
import type {StackParams} from './stack';

function openTab(params: StackParams['Tabs']): void {
  navigationRef.navigate('Tabs', params, {pop: true});
}

function openScreenInSelectedClub(target: NotificationTarget): void {
  switch (target.screen) {
    case 'map':
      return openTab({screen: 'Map'});
    case 'stand':
      selectSlot(target);
      return openTab({screen: 'Map', params: {standId: target.standId}});
    case 'bookings':
      selectSlot(target);
      return openTab({screen: 'Bookings'});
    case 'joinRequests':
      return navigationRef.navigate('Members');
    case 'checkIn':
      return navigationRef.navigate('CheckIn');
    case 'activeCheckIns':
      return navigationRef.navigate('ActiveCheckIns');
  }
}

function isClubOpen(clubId: string): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return (
    useClubStore.getState().clubId === clubId &&
    routes.some(route => route.name === 'Tabs')
  );
}

export function openNotificationTarget(target: NotificationTarget): void {
  if (isClubOpen(target.clubId)) {
    openScreenInSelectedClub(target);
  } else {
    navigationRef.resetRoot({routes: [{name: 'ClubSwitch', params: {target}}]});
  }
}
