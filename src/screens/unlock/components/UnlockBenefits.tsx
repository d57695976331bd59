import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {DawnScene} from '../../../components/DawnScene';
import {CheckGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {MAX_FREE_MEMBER_COUNT} from '../../../domain/roster';

const BENEFITS = ['once', 'everyone', 'permanent'] as const;

export function UnlockBenefits({clubName}: {clubName: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'unlock'});
  return (
    <View className="grow overflow-hidden rounded-card border border-border bg-surface">
      {/* The scene takes the height that the text and the footer leave. */}
      <View className="grow">
        <DawnScene />
      </View>
      <View className="gap-2 p-4">
        <AppText role="heading" variant="subtitle">
          {t('headline')}
        </AppText>
        <AppText color="muted" className="mb-1">
          {t('explanation', {club: clubName, max: MAX_FREE_MEMBER_COUNT})}
        </AppText>
        {BENEFITS.map(benefit => (
          <View key={benefit} className="flex-row items-center gap-3">
            <Icon glyph={CheckGlyph} color="free" size={20} />
            <AppText className="flex-1">{t(`benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
