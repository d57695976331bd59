import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {SectionHeader} from '../../../components/SectionHeader';
import {formatDate} from '../../../i18n/dates';

export function MonthHeader({
  firstDate,
  logCount,
}: {
  firstDate: string;
  logCount: number;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="px-gutter pb-2 pt-4">
      <SectionHeader title={formatDate(firstDate, 'monthYear')}>
        <AppText variant="caption" color="muted">
          {t('logs.huntCount', {count: logCount})}
        </AppText>
      </SectionHeader>
    </View>
  );
}
