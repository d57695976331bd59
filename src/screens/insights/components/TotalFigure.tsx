import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {formatCount} from '../../../i18n/text';

interface TotalFigureProps {
  name: 'hunts' | 'hours' | 'seen' | 'harvests';
  value: number;
  className?: string;
}

export function TotalFigure({
  name,
  value,
  className,
}: TotalFigureProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'insights.totals'});
  const label = t(name, {count: value});
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatCount(value)}`}
      className={className}>
      <AppText variant="title">{formatCount(value)}</AppText>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}
