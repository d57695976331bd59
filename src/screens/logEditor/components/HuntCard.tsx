import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import {useClubRecords, useStandNames} from '../../../hooks/useClubRecords';
import {useToday} from '../../../hooks/useClubTime';
import {formatHuntTimes} from '../../../i18n/hunts';
import {HuntFields, type HuntFieldsProps} from './HuntFields';
import {StandChips} from './StandChips';

/** The stand, date, slot and times. They collapse into a summary, because they are usually right. */
export function HuntCard({
  draft,
  error,
  onChange,
}: HuntFieldsProps & {error?: string}): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const getStandName = useStandNames();
  const today = useToday();
  const hasStands = useClubRecords('stands').length > 0;

  if (!hasStands) {
    return <Notice message={t('logEditor.noStands')} />;
  }
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={2}>
            {draft.standId
              ? getStandName(draft.standId)
              : t('logEditor.whichStand')}
          </AppText>
          <AppText variant="caption" color="muted">
            {formatHuntTimes(draft, today)}
          </AppText>
        </View>
        <LinkButton
          label={t(isExpanded ? 'logEditor.hide' : 'logEditor.change')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && <HuntFields draft={draft} onChange={onChange} />}
      {!isExpanded && draft.standId === '' && (
        <StandChips onSelect={standId => onChange({standId})} />
      )}
      {error && <Notice tone="danger" message={error} />}
    </Card>
  );
}
