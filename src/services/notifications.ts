import type {Schemas} from '../domain/records';
import type {ApiClient} from './client';

export type Notification = Schemas['NotificationResponse'];
export type NotificationTarget = Notification['target'];
export type NotificationPage = Schemas['NotificationPageResponse'];
export type NotificationPreferences =
  Schemas['NotificationPreferencesResponse'];
export type MarkReadRequest =
  Schemas['MarkReadByIdRequest'] | Schemas['MarkReadThroughRequest'];

export interface PreferenceUpdate {
  name:
    | keyof Schemas['GroupPreferencesRequest']
    | keyof Schemas['ClubPreferenceRequest'];
  value: boolean;
  /** Set for a preference that belongs to one club. */
  clubId?: string;
}

const PAGE_SIZE = 25;

export async function fetchNotificationPage(
  client: ApiClient,
  before: number | null,
): Promise<NotificationPage> {
  const params = {before, limit: PAGE_SIZE};
  return (await client.get('/me/notifications', {params})).data;
}

export async function markNotificationsRead(
  client: ApiClient,
  request: MarkReadRequest,
): Promise<void> {
  await client.post('/me/notifications/read', request);
}

export async function fetchNotificationPreferences(
  client: ApiClient,
): Promise<NotificationPreferences> {
  return (await client.get('/me/notification-preferences')).data;
}

export async function updateNotificationPreferences(
  client: ApiClient,
  {name, value, clubId}: PreferenceUpdate,
): Promise<NotificationPreferences> {
  const ownerPath = clubId ? `/clubs/${clubId}` : '/me';
  return (
    await client.patch(`${ownerPath}/notification-preferences`, {[name]: value})
  ).data;
}

export async function saveDeviceToken(
  client: ApiClient,
  request: Schemas['DeviceTokenRequest'],
): Promise<void> {
  await client.put('/me/device-tokens', request);
}

export async function deleteDeviceToken(client: ApiClient): Promise<void> {
  await client.delete('/me/device-tokens');
}
