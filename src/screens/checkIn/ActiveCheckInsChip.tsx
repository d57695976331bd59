import {useNavigation} from '@react-navigation/native';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import People from 'iconsax-react-nativejs/dist/cjs/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingChip} from '../../components/FloatingChip';
import {countHunters, isOverdue} from '../../domain/checkIns';
import {useHeadCount, useUnresolvedCheckIns} from '../../hooks/useCheckIns';
import {useActiveStands} from '../../hooks/useClubRecords';
import {useCurrentTimeMs} from '../../hooks/useClubTime';

export function ActiveCheckInsChip(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'activeCheckIns.chip'});
  const navigation = useNavigation();
  const hasStands = useActiveStands().length > 0;
  const nowMs = useCurrentTimeMs();
  const headCount = useHeadCount();
  const overdueCount = countHunters(
    useUnresolvedCheckIns().filter(checkIn => isOverdue(checkIn, nowMs)),
  );
  const hasOverdue = overdueCount > 0;
  const label = t(hasOverdue ? 'overdue' : 'out', {headCount, overdueCount});

  return (
    (hasStands || headCount > 0) && (
      <FloatingChip
        glyph={hasOverdue ? Danger : People}
        color={hasOverdue ? 'danger' : 'foreground'}
        label={label}
        accessibilityLabel={t('label', {label})}
        onPress={() => navigation.navigate('ActiveCheckIns')}
      />
    )
  );
}
