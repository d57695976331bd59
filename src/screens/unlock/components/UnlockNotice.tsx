import Clock from 'iconsax-react-nativejs/dist/cjs/Clock';
import InfoCircle from 'iconsax-react-nativejs/dist/cjs/InfoCircle';
import Mobile from 'iconsax-react-nativejs/dist/cjs/Mobile';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import Warning from 'iconsax-react-nativejs/dist/cjs/Warning2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../../components/Notice';

const INFORMATION = {tone: 'neutral', glyph: InfoCircle} as const;
const DELAY = {tone: 'warning', glyph: Clock} as const;

const STATE_STYLES = {
  already_unlocked: {tone: 'free', glyph: TickCircle},
  billing_unavailable: {tone: 'accent', glyph: Mobile},
  cancelled: INFORMATION,
  not_configured: INFORMATION,
  not_found: INFORMATION,
  not_listed: INFORMATION,
  not_owner: INFORMATION,
  pending: DELAY,
  products_exhausted: INFORMATION,
  refused: {tone: 'danger', glyph: Warning},
  unverified: DELAY,
} as const;

export function UnlockNotice({
  state,
}: {
  state: keyof typeof STATE_STYLES;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'unlock.notices'});
  return (
    <Notice
      {...STATE_STYLES[state]}
      title={t(`${state}.title`)}
      message={t(`${state}.message`)}
    />
  );
}
