import type {ReactNode} from 'react';
import {Pressable, View, type AccessibilityProps} from 'react-native';
import type {ColorToken} from '../theme/palettes';
import {AppText} from './AppText';
import {preventDoubleTap} from './DoubleTapGuard';
import {ChevronRightGlyph} from './glyphs';
import {Icon} from './Icon';

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-2';

export interface ListRowProps extends AccessibilityProps {
  title: string;
  subtitle?: string;
  titleColor?: ColorToken;
  leading?: ReactNode;
  /** Defaults to a chevron when the row can be pressed. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  onPress,
  trailing = onPress && (
    <Icon glyph={ChevronRightGlyph} color="muted" size={18} />
  ),
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <AppText variant="heading" color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      onPress={preventDoubleTap(onPress)}
      className={`${ROW_CLASS} active:opacity-70`}
      {...accessibilityProps}>
      {content}
    </Pressable>
  ) : (
    <View className={ROW_CLASS} {...accessibilityProps}>
      {content}
    </View>
  );
}
