import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import type {Stand} from '../../domain/records';
import {useStandActivity} from '../../hooks/useStandLogs';
import {formatRate} from '../../i18n/huntCounts';

export function StandSubtitle({stand}: {stand: Stand}): ReactNode {
  const {t} = useTranslation();
  const counts = useStandActivity(stand.id)?.seasonCounts;
  const type = t(`standTypes.${stand.type}`);
  return (
    <AppText variant="caption" color="muted">
      {counts?.huntCount
        ? t('conditions.typeAndRate', {type, rate: formatRate(counts)})
        : type}
    </AppText>
  );
}
