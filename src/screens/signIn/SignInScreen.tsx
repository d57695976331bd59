import Apple from 'iconsax-react-nativejs/dist/cjs/Apple';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {DawnScene} from '../../components/DawnScene';
import {useBottomInset, useTopInset} from '../../components/insets';
import {Notice} from '../../components/Notice';
import {StatusBarScrim} from '../../components/StatusBarScrim';
import {
  useIsAppleSignInOffered,
  useSignInWithApple,
} from '../../hooks/useSignIn';
import {useTokenRevocation} from '../../hooks/useTokenRevocation';
import {useInviteStore} from '../../store/inviteStore';
import {useSessionStore} from '../../store/sessionStore';
import {EmailForm} from './components/EmailForm';

export function SignInScreen(): ReactNode {
  const {t} = useTranslation();
  const expiredUser = useSessionStore(state => state.expiredUser);
  const hasInvite = useInviteStore(state => state.pendingToken !== null);
  const isAppleOffered = useIsAppleSignInOffered();
  const appleSignIn = useSignInWithApple();
  useTokenRevocation();

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-background">
      <ScrollView
        bounces={false}
        contentContainerClassName="grow"
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}>
        {/* The scene takes the height that the form and the keyboard leave. */}
        <View className="grow" style={{minHeight: useTopInset()}}>
          <DawnScene />
        </View>
        <View
          className="gap-3 px-gutter"
          style={{paddingBottom: useBottomInset()}}>
          <View className="mb-2 gap-1.5">
            <AppText role="heading" variant="display">
              {t('common.appName')}
            </AppText>
            {expiredUser ? (
              <Notice
                title={t('signIn.expired.title')}
                message={t('signIn.expired.message')}
              />
            ) : (
              <AppText color="muted">
                {t(hasInvite ? 'signIn.invited' : 'signIn.tagline')}
              </AppText>
            )}
          </View>
          <EmailForm
            key={expiredUser?.id}
            defaultEmail={expiredUser?.email ?? ''}
          />
          {isAppleOffered && (
            <Button
              label={t('signIn.apple')}
              glyph={Apple}
              isLoading={appleSignIn.isPending}
              onPress={appleSignIn.mutate}
            />
          )}
          <AppText variant="caption" color="muted" className="my-1 text-center">
            {t('signIn.privacy')}
          </AppText>
        </View>
      </ScrollView>
      <StatusBarScrim />
    </KeyboardAvoidingView>
  );
}
