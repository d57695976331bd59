import Edit from 'iconsax-react-nativejs/dist/cjs/Edit2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {isInsideRing} from '../../../domain/geometry';
import type {StandCandidate} from '../../../domain/imports';
import type {Coordinates} from '../../../domain/records';
import {joinDetails} from '../../../i18n/text';
import {SelectableRow} from './SelectableRow';

interface CandidateRowProps {
  candidate: StandCandidate;
  boundaryRing: Coordinates[] | null;
  onToggle(): void;
  onEditType(): void;
}

type CandidateStatus =
  'archived' | 'existing' | 'renamed' | 'duplicate' | 'unlikely' | 'outside';

function getCandidateStatus(
  candidate: StandCandidate,
  boundaryRing: Coordinates[] | null,
): CandidateStatus | null {
  const {name, matchingStand, isDuplicate, isLikelyStand, isSelected} =
    candidate;
  if (matchingStand?.archived) {
    return 'archived';
  }
  if (matchingStand) {
    return matchingStand.name === name ? 'existing' : 'renamed';
  }
  if (isDuplicate) {
    return 'duplicate';
  }
  if (!isLikelyStand && !isSelected) {
    return 'unlikely';
  }
  return boundaryRing && !isInsideRing(candidate, boundaryRing)
    ? 'outside'
    : null;
}

export function CandidateRow({
  candidate,
  boundaryRing,
  onToggle,
  onEditType,
}: CandidateRowProps): ReactNode {
  const {t} = useTranslation();
  const {name, type, isSelected, matchingStand} = candidate;
  const status = getCandidateStatus(candidate, boundaryRing);
  const details = [
    (isSelected || !status) && t(`standTypes.${type}`),
    status && t(`imports.stands.${status}`, {name: matchingStand?.name}),
  ].filter(Boolean);

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <SelectableRow
          role="checkbox"
          aria-label={[name, ...details].join(', ')}
          title={name}
          subtitle={joinDetails(details)}
          isSelected={isSelected}
          onPress={onToggle}
        />
      </View>
      {isSelected && (
        <IconButton
          glyph={Edit}
          label={t('imports.stands.changeType', {name})}
          variant="plain"
          onPress={onEditType}
        />
      )}
    </View>
  );
}
