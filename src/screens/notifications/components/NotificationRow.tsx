import Archive from 'iconsax-react-nativejs/dist/cjs/Archive';
import CalendarRemove from 'iconsax-react-nativejs/dist/cjs/CalendarRemove';
import CalendarTick from 'iconsax-react-nativejs/dist/cjs/CalendarTick';
import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import ProfileAdd from 'iconsax-react-nativejs/dist/cjs/ProfileAdd';
import ProfileTick from 'iconsax-react-nativejs/dist/cjs/ProfileTick';
import ShieldTick from 'iconsax-react-nativejs/dist/cjs/ShieldTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Avatar} from '../../../components/Avatar';
import {StandGlyph} from '../../../components/glyphs';
import type {Glyph} from '../../../components/Icon';
import type {Tone} from '../../../components/tones';
import {formatAge} from '../../../i18n/dates';
import type {Notification} from '../../../services/notifications';

const AVATARS: Record<Notification['kind'], {glyph: Glyph; tone: Tone}> = {
  stand_taken: {glyph: StandGlyph, tone: 'booked'},
  booking_taken: {glyph: CalendarTick, tone: 'mine'},
  booking_cancelled: {glyph: CalendarRemove, tone: 'neutral'},
  stand_archived: {glyph: Archive, tone: 'warning'},
  join_request: {glyph: ProfileAdd, tone: 'accent'},
  request_approved: {glyph: ProfileTick, tone: 'free'},
  check_in_conflict: {glyph: Danger, tone: 'danger'},
  check_out_reminder: {glyph: Clock, tone: 'warning'},
  overdue: {glyph: Danger, tone: 'danger'},
  overdue_resolved: {glyph: ShieldTick, tone: 'free'},
};

interface NotificationRowProps {
  notification: Notification;
  nowMs: number;
  onPress(): void;
}

export function NotificationRow({
  notification: {kind, title, body, clubName, createdAt, readAt},
  nowMs,
  onPress,
}: NotificationRowProps): ReactNode {
  const {t} = useTranslation();
  const isUnread = readAt === null;
  const caption = `${clubName} · ${formatAge(nowMs - Date.parse(createdAt))}`;
  const summary = `${title}. ${body} ${caption}`;
  return (
    <Pressable
      role="button"
      aria-label={isUnread ? t('notifications.unread', {summary}) : summary}
      onPress={onPress}
      className="flex-row gap-3 py-2.5 active:opacity-70">
      <Avatar {...AVATARS[kind]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="heading" className="flex-1">
            {title}
          </AppText>
          {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-link" />}
        </View>
        <AppText variant="caption" color={isUnread ? 'foreground' : 'muted'}>
          {body}
        </AppText>
        <AppText variant="badge" color="muted" className="mt-0.5">
          {caption}
        </AppText>
      </View>
    </Pressable>
  );
}
