import type {ReactNode} from 'react';
import {useExportCleanup} from '../hooks/useExports';
import {CheckInReminders} from '../screens/checkIn/CheckInReminders';
import {PendingInviteOpener} from '../screens/invites/PendingInviteOpener';
import {PushHandler} from '../screens/notifications/PushHandler';
import {OfflineMapDownloader} from '../screens/offlineMap/OfflineMapDownloader';
import {PhotoUploadRunner} from '../screens/photos/PhotoUploadRunner';
import {RejectionAlerts} from '../screens/sync/RejectionAlerts';
import {RemovalAlert} from '../screens/sync/RemovalAlert';
import {PurchaseRecovery} from '../screens/unlock/PurchaseRecovery';
import {ClubScope} from './ClubScope';

/** What runs, and may raise an alert, on every screen of a signed-in user. */
export function BackgroundTasks(): ReactNode {
  useExportCleanup();
  return (
    <>
      <PushHandler />
      <PendingInviteOpener />
      <PurchaseRecovery />
      <PhotoUploadRunner />
      <CheckInReminders />
      <RemovalAlert />
      <ClubScope>
        <OfflineMapDownloader />
        <RejectionAlerts />
      </ClubScope>
    </>
  );
}
