import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {ScreenBackground} from '../../components/Screen';

export function RecoveryScreen({onRestart}: {onRestart(): void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'recovery'});
  return (
    <ScreenBackground>
      <EmptyState glyph={Warning} title={t('title')} message={t('message')}>
        <Button label={t('restart')} onPress={onRestart} />
      </EmptyState>
    </ScreenBackground>
  );
}
