import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {formatSeason} from '../domain/seasons';
import {useClub} from '../hooks/useClubRecords';
import {useSeasons} from '../hooks/useSeasons';
import {formatSeasonRange} from '../i18n/seasons';
import {Chip} from './Chip';
import {ChevronDownGlyph} from './glyphs';
import {OptionSheet} from './OptionSheet';

interface SeasonChipProps {
  season: number;
  onChange(season: number): void;
}

export function SeasonChip({season, onChange}: SeasonChipProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'seasons'});
  const [isOpen, setIsOpen] = useState(false);
  const {seasonStart} = useClub();
  const seasons = useSeasons();
  const label = formatSeason(season, seasonStart);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={t('selected', {season: label})}
        trailingGlyph={ChevronDownGlyph}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('title')}
          options={seasons.map(value => ({
            value,
            label: formatSeason(value, seasonStart),
            description: formatSeasonRange(value, seasonStart),
          }))}
          selectedValue={season}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
