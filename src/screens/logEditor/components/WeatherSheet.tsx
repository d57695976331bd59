import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {FormSheet} from '../../../components/FormSheet';
import {FormTextField} from '../../../components/FormTextField';
import {getWeatherGlyph} from '../../../components/weatherGlyphs';
import type {Weather} from '../../../domain/records';
import {WIND_SECTORS} from '../../../domain/stands';
import {
  WEATHER_SYMBOLS,
  type WeatherEdits,
  type WeatherField,
} from '../../../domain/weather';
import {getSectorDegrees, getWindSector} from '../../../domain/wind';
import {useClub} from '../../../hooks/useClubRecords';
import {getUnitSymbol} from '../../../i18n/units';
import {
  buildWeatherSchema,
  buildWeatherValues,
} from '../../../validation/weather';
import {OptionField} from './OptionField';

interface WeatherSheetProps {
  weather: Weather;
  /** Receives only the fields that the user changed. */
  onEdit(edits: WeatherEdits): void;
  onClose(): void;
}

export function WeatherSheet({
  weather,
  onEdit,
  onClose,
}: WeatherSheetProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'weather'});
  const {units} = useClub();
  const {
    control,
    handleSubmit,
    formState: {isDirty, dirtyFields},
  } = useForm({
    resolver: zodResolver(buildWeatherSchema(units)),
    defaultValues: buildWeatherValues(weather, units),
  });
  const symbol = useController({control, name: 'symbol'}).field;
  const direction = useController({control, name: 'windFromDeg'}).field;
  const numberProps = {
    control,
    keyboardType: 'decimal-pad',
    className: 'flex-1',
  } as const;
  const unknownOption = {value: null, label: t('unknown')};
  const formatLabel = (
    quantity: 'temperature' | 'windSpeed' | 'pressure',
  ): string => `${t(quantity)} (${getUnitSymbol(quantity, units)})`;

  const submitEdits = handleSubmit(values => {
    onEdit(
      Object.fromEntries(
        Object.entries(values).filter(
          ([field]) => dirtyFields[field as WeatherField],
        ),
      ),
    );
    onClose();
  });

  return (
    <FormSheet
      title={t('title')}
      isDirty={isDirty}
      onSubmit={submitEdits}
      onClose={onClose}>
      <OptionField
        label={t('sky')}
        placeholder={t('unknown')}
        options={[
          ...WEATHER_SYMBOLS.map(value => ({
            value,
            label: t(`symbols.${value}`),
            glyph: getWeatherGlyph(value),
          })),
          unknownOption,
        ]}
        value={symbol.value}
        onChange={symbol.onChange}
      />
      <View>
        <View className="flex-row gap-3">
          <FormTextField
            {...numberProps}
            name="tempC"
            label={formatLabel('temperature')}
            // The numeric keypads of iOS have no minus sign.
            keyboardType={
              Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric'
            }
          />
          <FormTextField
            {...numberProps}
            name="pressureHpa"
            label={formatLabel('pressure')}
          />
        </View>
        <View className="flex-row gap-3">
          <OptionField
            label={t('windFrom')}
            placeholder={t('unknown')}
            options={[
              ...WIND_SECTORS.map(sector => ({value: sector, label: sector})),
              unknownOption,
            ]}
            value={
              direction.value === null ? null : getWindSector(direction.value)
            }
            onChange={sector =>
              direction.onChange(sector && getSectorDegrees(sector))
            }
            className="flex-1"
          />
          <FormTextField
            {...numberProps}
            name="windSpeedMs"
            label={formatLabel('windSpeed')}
          />
        </View>
        <View className="flex-row gap-3">
          <FormTextField
            {...numberProps}
            name="humidityPct"
            label={`${t('humidity')} (%)`}
          />
          <FormTextField
            {...numberProps}
            name="cloudPct"
            label={`${t('cloud')} (%)`}
          />
        </View>
        <AppText variant="caption" color="muted">
          {t('editHint')}
        </AppText>
      </View>
    </FormSheet>
  );
}
