import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon, type Glyph} from '../../../components/Icon';

interface ChartCardProps {
  title: string;
  glyph: Glyph;
  /** The chart's conclusion, in one sentence. The default says that nothing was seen. */
  finding?: string;
  /** The figures that support `finding`. */
  detail?: string;
  legend?: ReactNode;
  huntCount: number;
  /** Sentences that follow the hunt count. False entries are omitted. */
  footnotes?: (string | false)[];
}

export function ChartCard({
  title,
  glyph,
  finding,
  detail,
  legend,
  huntCount,
  footnotes = [],
  children,
}: PropsWithChildren<ChartCardProps>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights'});
  const heading = finding ?? t('nothingSeen');
  const footer = [t('basis', {count: huntCount}), ...footnotes]
    .filter(Boolean)
    .join(' ');
  return (
    <Card>
      <View
        accessible
        role="heading"
        aria-label={[title, heading, detail, footer]
          .filter(Boolean)
          .join('. ')}>
        <View className="mb-1 flex-row items-center gap-2">
          <Icon glyph={glyph} color="link" size={16} />
          <AppText variant="label" color="link" className="flex-1">
            {title}
          </AppText>
          {legend}
        </View>
        <AppText variant="heading">{heading}</AppText>
        {detail && (
          <AppText variant="caption" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      {children}
      <AppText aria-hidden variant="caption" color="muted">
        {footer}
      </AppText>
    </Card>
  );
}
