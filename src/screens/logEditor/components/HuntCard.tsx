import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {LinkButton} from '../../../components/LinkButton';
import {Notice} from '../../../components/Notice';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {changeSlot, changeStartTime} from '../../../domain/huntTimes';
import type {LogDraft} from '../../../domain/logDrafts';
import {SLOTS} from '../../../domain/slots';
import {useAdapters} from '../../../hooks/contexts';
import {useClub, useStandNames} from '../../../hooks/useClubRecords';
import {useCurrentTimeMs, useToday} from '../../../hooks/useClubTime';
import {useStandOptions} from '../../../hooks/useStandOptions';
import {
  formatHuntDate,
  formatHuntSlot,
  formatTimeRange,
  joinDetails,
} from '../../../i18n/hunts';
import {OptionField, PickerField, TimeField} from './PickerField';

interface HuntCardProps {
  draft: LogDraft;
  error?: string;
  onChange(fields: Partial<LogDraft>): void;
}

function HuntFields({draft, onChange}: HuntCardProps): ReactNode {
  const {t} = useTranslation();
  const {DateTimePicker} = useAdapters();
  const today = useToday();
  const clubTime = {nowMs: useCurrentTimeMs(), timezone: useClub().timezone};
  const standOptions = useStandOptions();

  return (
    <>
      {standOptions.length === 0 ? (
        <Notice message={t('logEditor.noStands')} />
      ) : (
        <OptionField
          label={t('logEditor.stand')}
          placeholder={t('logEditor.chooseStand')}
          options={standOptions}
          value={draft.standId}
          onChange={standId => onChange({standId})}
        />
      )}
      <View className="flex-row items-end gap-3">
        <PickerField
          label={t('logEditor.date')}
          text={formatHuntDate(draft.date, today)}
          className="flex-1">
          {onClose => (
            <DateTimePicker
              mode="date"
              title={t('logEditor.date')}
              value={draft.date}
              maxDate={today}
              onConfirm={date => onChange({date})}
              onClose={onClose}
            />
          )}
        </PickerField>
        <View className="flex-1">
          <SegmentedControl
            label={t('logEditor.slot')}
            options={SLOTS.map(slot => ({
              value: slot,
              label: t(`slots.short.${slot}`),
            }))}
            value={draft.slot}
            onChange={slot => onChange(changeSlot(draft, slot, clubTime))}
          />
        </View>
      </View>
      <View className="flex-row items-end gap-3">
        <TimeField
          label={t('logEditor.startTime')}
          time={draft.startTime}
          onChange={startTime => onChange(changeStartTime(draft, startTime))}
        />
        <TimeField
          label={t(
            draft.endTime < draft.startTime
              ? 'logEditor.endTimeNextDay'
              : 'logEditor.endTime',
          )}
          time={draft.endTime}
          onChange={endTime => onChange({endTime})}
        />
      </View>
    </>
  );
}

/** The stand, date, slot and times. They fold into a summary, because they are usually right. */
export function HuntCard({draft, error, onChange}: HuntCardProps): ReactNode {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(draft.standId === '');
  const getStandName = useStandNames();
  const today = useToday();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="heading" numberOfLines={2}>
            {draft.standId
              ? getStandName(draft.standId)
              : t('logEditor.whereAndWhen')}
          </AppText>
          <AppText variant="caption" color="muted">
            {joinDetails([
              formatHuntSlot(draft, today),
              formatTimeRange(draft),
            ])}
          </AppText>
        </View>
        <LinkButton
          label={t(isExpanded ? 'logEditor.hide' : 'logEditor.change')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </View>
      {isExpanded && <HuntFields draft={draft} onChange={onChange} />}
      {error && <Notice tone="danger" message={error} />}
    </Card>
  );
}
