import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {FloatingCard} from '../../../components/FloatingCard';
import {ListRow} from '../../../components/ListRow';
import {useActiveStands, useIsAdmin} from '../../../hooks/useClubRecords';
import {CheckInCard} from '../../checkIn/CheckInCard';
import {BestBetsCard} from '../../conditions/BestBetsCard';
import {SetupGuide} from './SetupGuide';

function NoStandsCard(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'map.noStands'});
  return useIsAdmin() ? (
    <SetupGuide />
  ) : (
    <FloatingCard>
      <ListRow title={t('title')} subtitle={t('message')} />
    </FloatingCard>
  );
}

export const MapFooter = memo((): ReactNode => {
  return (
    <CheckInCard
      fallback={
        useActiveStands().length > 0 ? <BestBetsCard /> : <NoStandsCard />
      }
    />
  );
});
