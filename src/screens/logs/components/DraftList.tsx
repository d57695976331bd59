import {useNavigation} from '@react-navigation/native';
import Edit from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../components/Avatar';
import {Badge} from '../../../components/Badge';
import {ListCard} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useStandNames} from '../../../hooks/useClubRecords';
import {useToday} from '../../../hooks/useClubTime';
import {useLogDrafts} from '../../../hooks/useLogDrafts';
import {summarizeSightings} from '../../../i18n/animals';
import {formatHuntSlot} from '../../../i18n/hunts';
import {joinDetails} from '../../../i18n/text';

export function DraftList(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs'});
  const navigation = useNavigation();
  const getStandName = useStandNames();
  const today = useToday();
  const drafts = useLogDrafts() ?? [];
  return (
    drafts.length > 0 && (
      <ListCard>
        {[...drafts].reverse().map(draft => (
          <ListRow
            key={draft.id}
            title={draft.standId ? getStandName(draft.standId) : t('noStand')}
            subtitle={joinDetails([
              formatHuntSlot(draft, today),
              draft.sightings.length > 0 && summarizeSightings(draft),
            ])}
            leading={<Avatar glyph={Edit} tone="warning" />}
            trailing={<Badge label={t('draft')} tone="warning" />}
            onPress={() => navigation.navigate('LogEditor', {logId: draft.id})}
          />
        ))}
      </ListCard>
    )
  );
}
