import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from './LinkButton';

interface ExpandButtonProps {
  isExpanded: boolean;
  rowCount: number;
  onChange(isExpanded: boolean): void;
}

export function ExpandButton({
  isExpanded,
  rowCount,
  onChange,
}: ExpandButtonProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'common'});
  return (
    <LinkButton
      label={isExpanded ? t('showLess') : t('showAll', {total: rowCount})}
      onPress={() => onChange(!isExpanded)}
    />
  );
}
