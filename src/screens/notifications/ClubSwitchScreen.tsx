import {useEffect, type ReactNode} from 'react';
import {ScreenBackground} from '../../components/Screen';
import {openClub} from '../../navigation/clubNavigation';
import {openNotificationTarget} from '../../navigation/notificationTargets';
import type {ScreenProps} from '../../navigation/stack';

/**
 * Redirects to a target in another club. Selecting a club remounts its screens, so the stack is
 * reset to this route first, which lets an editor with unsaved input ask before it closes.
 */
export function ClubSwitchScreen({
  route,
}: ScreenProps<'ClubSwitch'>): ReactNode {
  const {target} = route.params;
  useEffect(() => {
    openClub(target.clubId);
    openNotificationTarget(target);
  }, [target]);
  return <ScreenBackground />;
}
