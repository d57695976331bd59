import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import Book from 'iconsax-react-nativejs/dist/cjs/Book';
import Calendar from 'iconsax-react-nativejs/dist/cjs/Calendar';
import ChartSquare from 'iconsax-react-nativejs/dist/cjs/ChartSquare';
import MapGlyph from 'iconsax-react-nativejs/dist/cjs/Map1';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {AppText} from '../components/AppText';
import {Icon, type Glyph} from '../components/Icon';
import {TAB_BAR_HEIGHT, useBottomInset} from '../components/insets';
import {useUnreadNotificationCount} from '../hooks/useNotifications';
import type {TabParams} from './stack';

const TAB_GLYPHS: Record<keyof TabParams, Glyph> = {
  Map: MapGlyph,
  Bookings: Calendar,
  Logs: Book,
  Insights: ChartSquare,
  Club: People,
};

const ACTIVE_TAB_EXTRA_FLEX = 1.5;

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  name: keyof TabParams;
  isActive: boolean;
  unreadCount: number;
  routeKey: string;
}

const TabButton = memo(
  ({
    name,
    isActive,
    unreadCount,
    routeKey,
    navigation,
  }: TabButtonProps): ReactNode => {
    const {t} = useTranslation('translation', {keyPrefix: 'tabs'});
    const progress = useDerivedValue(() =>
      withTiming(isActive ? 1 : 0, {duration: 180}),
    );
    const widthStyle = useAnimatedStyle(() => ({
      flex: 1 + progress.get() * ACTIVE_TAB_EXTRA_FLEX,
    }));
    const pillStyle = useAnimatedStyle(() => ({opacity: progress.get()}));

    function openTab(): void {
      navigation.emit({
        type: 'tabPress',
        target: routeKey,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    }

    return (
      <Animated.View style={widthStyle}>
        <Animated.View style={[StyleSheet.absoluteFill, pillStyle]}>
          <View className="flex-1 rounded-full bg-ink" />
        </Animated.View>
        <Pressable
          role="tab"
          aria-label={
            unreadCount > 0
              ? t('withUnread', {tab: t(name), count: unreadCount})
              : t(name)
          }
          aria-selected={isActive}
          onPress={openTab}
          className="h-control flex-row items-center justify-center gap-1.5 overflow-hidden rounded-full px-2 active:opacity-70">
          <View>
            <Icon
              glyph={TAB_GLYPHS[name]}
              color={isActive ? 'on-ink' : 'muted'}
            />
            {unreadCount > 0 && !isActive && (
              <View className="absolute -right-1.5 -top-1.5 h-3 w-3 rounded-full border-2 border-surface bg-link" />
            )}
          </View>
          {isActive && (
            <AppText
              variant="label"
              color="on-ink"
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
              className="shrink">
              {t(name)}
            </AppText>
          )}
        </Pressable>
      </Animated.View>
    );
  },
);

export function FloatingTabBar({
  state,
  navigation,
}: BottomTabBarProps): ReactNode {
  const unreadCount = useUnreadNotificationCount();
  const bottom = useBottomInset();
  return (
    <View
      role="tablist"
      className="absolute inset-x-[18px] flex-row items-center rounded-full border border-border bg-surface px-1.5"
      style={[styles.bar, {bottom}]}>
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParams}
          isActive={index === state.index}
          unreadCount={route.name === 'Club' ? unreadCount : 0}
          routeKey={route.key}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: TAB_BAR_HEIGHT, boxShadow: '0 6px 18px rgba(0, 0, 0, 0.18)'},
});
