import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChevronDownGlyph} from '../../../components/glyphs';
import {OptionSheet} from '../../../components/OptionSheet';
import {sortStandsByLastHunt} from '../../../domain/logDefaults';
import {useCurrentUser} from '../../../hooks/contexts';
import {useActiveStands} from '../../../hooks/useClubRecords';
import {useSortedLogs} from '../../../hooks/useLogIndexes';
import {useStandOptions} from '../../../hooks/useStandOptions';

const MAX_CHIP_COUNT = 6;

export function StandChips({
  onSelect,
}: {
  onSelect(standId: string): void;
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logEditor'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = useStandOptions();
  const activeStands = useActiveStands();
  const hasOverflow =
    options.length > Math.min(activeStands.length, MAX_CHIP_COUNT);
  const stands = sortStandsByLastHunt(
    activeStands,
    useSortedLogs() ?? [],
    useCurrentUser().id,
  ).slice(0, hasOverflow ? MAX_CHIP_COUNT - 1 : MAX_CHIP_COUNT);

  return (
    <View className="flex-row flex-wrap gap-2">
      {stands.map(({id, name}) => (
        <Chip key={id} label={name} onPress={() => onSelect(id)} />
      ))}
      {hasOverflow && (
        <Chip
          label={t('otherStand')}
          trailingGlyph={ChevronDownGlyph}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <OptionSheet
          title={t('stand')}
          options={options}
          onSelect={onSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
