import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {changeSlot, changeStartTime} from '../../../domain/huntTimes';
import type {LogDraft} from '../../../domain/logDrafts';
import {SLOTS} from '../../../domain/slots';
import {useAdapters} from '../../../hooks/contexts';
import {useClubTime, useToday} from '../../../hooks/useClubTime';
import {useStandOptions} from '../../../hooks/useStandOptions';
import {formatHuntDate} from '../../../i18n/hunts';
import {OptionField} from './OptionField';
import {PickerField} from './PickerField';
import {TimeField} from './TimeField';

export interface HuntFieldsProps {
  draft: LogDraft;
  onChange(fields: Partial<LogDraft>): void;
}

export function HuntFields({draft, onChange}: HuntFieldsProps): ReactNode {
  const {t} = useTranslation();
  const {DateTimePicker} = useAdapters();
  const today = useToday();
  const clubTime = useClubTime();
  const standOptions = useStandOptions();

  return (
    <>
      <OptionField
        label={t('logEditor.stand')}
        placeholder={t('logEditor.chooseStand')}
        options={standOptions}
        value={draft.standId}
        onChange={standId => onChange({standId})}
      />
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
