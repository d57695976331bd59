import type {PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {AppText} from './AppText';
import {HeaderGlow} from './HeaderGlow';
import {useBottomInset, useTabBarInset, useTopInset} from './insets';
import {ScreenHeader} from './ScreenHeader';
import {VerticalGradient} from './VerticalGradient';

const FOOTER_GAP = 12;

interface TabScreenProps {
  title: string;
  /** A control at the end of the header. */
  action?: ReactNode;
  /** Pass false for a virtualized list, which then applies the gutter and the bottom inset itself. */
  isScrollable?: boolean;
}

interface ScreenProps extends TabScreenProps {
  /** The main action, fixed above the keyboard and the home indicator. */
  footer?: ReactNode;
}

export function ScreenBackground({children}: PropsWithChildren): ReactNode {
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <HeaderGlow />
      <View className="flex-1" style={{paddingTop: useTopInset()}}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

function ScreenBody({
  isScrollable = true,
  paddingBottom,
  children,
}: PropsWithChildren<{
  isScrollable?: boolean;
  paddingBottom: number;
}>): ReactNode {
  return isScrollable ? (
    <ScrollView
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}>
      <View className="grow gap-3 px-gutter pt-1" style={{paddingBottom}}>
        {children}
      </View>
    </ScrollView>
  ) : (
    <View className="flex-1">{children}</View>
  );
}

/** A stack screen: a back button, a centred title, a body and an optional footer. */
export function Screen({
  title,
  action,
  footer,
  isScrollable,
  children,
}: PropsWithChildren<ScreenProps>): ReactNode {
  const bottomInset = useBottomInset();
  return (
    <ScreenBackground>
      <ScreenHeader title={title} action={action} />
      <ScreenBody
        isScrollable={isScrollable}
        paddingBottom={footer ? FOOTER_GAP : bottomInset}>
        {children}
      </ScreenBody>
      {footer && (
        <View
          className="gap-3 px-gutter pt-2"
          style={{paddingBottom: bottomInset}}>
          {footer}
        </View>
      )}
    </ScreenBackground>
  );
}

/** The root screen of a tab: a large title, and a body that ends above the tab bar. */
export function TabScreen({
  title,
  action,
  isScrollable,
  children,
}: PropsWithChildren<TabScreenProps>): ReactNode {
  const tabBarInset = useTabBarInset();
  return (
    <ScreenBackground>
      <View className="min-h-14 flex-row items-center gap-2 px-gutter pb-2">
        <AppText
          role="heading"
          variant="title"
          numberOfLines={1}
          className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
      <ScreenBody isScrollable={isScrollable} paddingBottom={tabBarInset}>
        {children}
      </ScreenBody>
      <VerticalGradient
        color="background"
        opacities={[0, 1, 1]}
        height={tabBarInset}
        edge="bottom"
      />
    </ScreenBackground>
  );
}
