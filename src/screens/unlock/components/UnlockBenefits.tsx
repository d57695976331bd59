import People from 'iconsax-react-nativejs/dist/cjs/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {CheckGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {MAX_FREE_MEMBER_COUNT} from '../../../domain/roster';

const BENEFITS = ['once', 'everyone', 'permanent'] as const;

export function UnlockBenefits({clubName}: {clubName: string}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'unlock'});
  return (
    <>
      <EmptyState
        glyph={People}
        title={t('headline')}
        message={t('explanation', {club: clubName, max: MAX_FREE_MEMBER_COUNT})}
      />
      <Card>
        {BENEFITS.map(benefit => (
          <View key={benefit} className="flex-row items-center gap-3">
            <Icon glyph={CheckGlyph} color="free" size={20} />
            <AppText className="flex-1">{t(`benefits.${benefit}`)}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}
