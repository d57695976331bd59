import {useMutation} from '@tanstack/react-query';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {RefreshGlyph} from '../../../components/glyphs';
import {IconButton} from '../../../components/IconButton';
import {LinkButton} from '../../../components/LinkButton';
import type {WeatherEdits} from '../../../domain/weather';
import {useIsOffline} from '../../../hooks/useClubRecords';
import type {DraftWeather} from '../../../hooks/useDraftWeather';
import {WeatherCard} from '../../logs/components/WeatherCard';
import {WeatherSheet} from './WeatherSheet';

interface WeatherEditorProps extends DraftWeather {
  onEdit(edits: WeatherEdits): void;
}

export function WeatherEditor({
  weather,
  isFetching,
  isConfigured,
  refreshWeather,
  onEdit,
}: WeatherEditorProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'weather'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Without signal a request can last its whole timeout.
  const isLoading = !useIsOffline() && isFetching;
  const idleText = t(isConfigured ? 'pending' : 'notConfigured');
  const refreshMutation = useMutation({mutationFn: refreshWeather});

  return (
    <>
      <WeatherCard
        weather={weather}
        pendingText={isLoading ? t('loading') : idleText}
        action={
          <IconButton
            glyph={RefreshGlyph}
            variant="plain"
            label={t('refresh')}
            isLoading={isLoading || refreshMutation.isPending}
            onPress={refreshMutation.mutate}
          />
        }
        footerAction={
          <LinkButton
            label={t(weather ? 'editShort' : 'enter')}
            accessibilityLabel={t(weather ? 'edit' : 'enter')}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      {isSheetOpen && (
        <WeatherSheet
          weather={weather ?? {}}
          onEdit={onEdit}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
