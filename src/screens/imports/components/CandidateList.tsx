import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../../components/LinkButton';
import {OptionSheet} from '../../../components/OptionSheet';
import {isNewStand, type StandCandidate} from '../../../domain/imports';
import {STAND_TYPES} from '../../../domain/stands';
import type {ImportSelection} from '../hooks/useImportSelection';
import {CandidateRow} from './CandidateRow';
import {ReviewList} from './ReviewList';

export function CandidateList({
  selection,
}: {
  selection: ImportSelection;
}): ReactNode {
  const {t} = useTranslation();
  const {candidates, selectedCandidates, selectedArea, editCandidates} =
    selection;
  // A self-intersecting ring has no defined inside.
  const boundaryRing =
    selectedArea?.isValid === false ? null : selection.boundaryRing;
  const [editedCandidate, setEditedCandidate] = useState<StandCandidate | null>(
    null,
  );
  const newCandidates = candidates.filter(isNewStand);

  return (
    <>
      <ReviewList
        caption={t('imports.stands.summary', {
          count: candidates.length,
          selectedCount: selectedCandidates.length,
        })}
        action={
          newCandidates.length > 0 && (
            <>
              <LinkButton
                label={t('imports.stands.all')}
                accessibilityLabel={t('imports.stands.selectAll')}
                onPress={() =>
                  editCandidates(newCandidates, {isSelected: true})
                }
              />
              <LinkButton
                label={t('imports.stands.none')}
                accessibilityLabel={t('imports.stands.selectNone')}
                onPress={() =>
                  editCandidates(selectedCandidates, {isSelected: false})
                }
              />
            </>
          )
        }
        items={candidates}
        renderRow={candidate => (
          <CandidateRow
            candidate={candidate}
            boundaryRing={boundaryRing}
            onToggle={() =>
              editCandidates([candidate], {isSelected: !candidate.isSelected})
            }
            onEditType={() => setEditedCandidate(candidate)}
          />
        )}
      />
      {editedCandidate && (
        <OptionSheet
          title={editedCandidate.name}
          options={STAND_TYPES.map(value => ({
            value,
            label: t(`standTypes.${value}`),
          }))}
          selectedValue={editedCandidate.type}
          onSelect={type => editCandidates([editedCandidate], {type})}
          onClose={() => setEditedCandidate(null)}
        />
      )}
    </>
  );
}
