import type {Notification} from '../src/services/notifications';
import {CLUB_ID, NOW, OTHER_STAND_ID, TOMORROW} from './builders';
import type {TestDevice} from './renderApp';

export function buildNotification(
  fields: Partial<Notification> = {},
): Notification {
  return {
    id: 1,
    kind: 'booking_cancelled',
    clubId: CLUB_ID,
    clubName: 'Creek Lease',
    title: 'Booking cancelled',
    body: 'The booking of Oak Flat for Sun, Nov 15 (PM) was cancelled.',
    target: {
      screen: 'stand',
      clubId: CLUB_ID,
      standId: OTHER_STAND_ID,
      date: TOMORROW,
      slot: 'pm',
    },
    createdAt: '2026-11-14T11:40:00.000Z',
    readAt: null,
    ...fields,
  };
}

/** Serves `notifications`, newest first, two to a page. Later changes to the array are served too. */
export function serveNotifications(
  {api}: TestDevice,
  notifications: Notification[],
) {
  api.routes['GET /me/notifications'] = ({params}) => {
    const olderNotifications = notifications.filter(
      ({id}) => id < (params.before ?? Infinity),
    );
    return {
      notifications: olderNotifications.slice(0, 2),
      nextCursor:
        olderNotifications.length > 2 ? olderNotifications[1].id : null,
      unreadCount: notifications.filter(({readAt}) => !readAt).length,
    };
  };
  api.routes['POST /me/notifications/read'] = ({data}) => {
    const {ids = [], throughId = 0} = JSON.parse(data);
    notifications.forEach((notification, index) => {
      if (ids.includes(notification.id) || notification.id <= throughId) {
        notifications[index] = {...notification, readAt: NOW};
      }
    });
  };
}
