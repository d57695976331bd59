import {useMemo, useState} from 'react';
import {
  buildCandidates,
  listUsableAreas,
  type ImportedArea,
  type ImportPreview,
  type StandCandidate,
} from '../../../domain/imports';
import type {Coordinates} from '../../../domain/records';
import {useClubRecords} from '../../../hooks/useClubRecords';

type CandidateEdit = Partial<Pick<StandCandidate, 'isSelected' | 'type'>>;

export interface ImportSelection {
  candidates: StandCandidate[];
  selectedCandidates: StandCandidate[];
  areas: ImportedArea[];
  selectedArea: ImportedArea | null;
  /** The boundary that the club will have after the import. */
  boundaryRing: Coordinates[] | null;
  isEdited: boolean;
  editCandidates(candidates: StandCandidate[], edit: CandidateEdit): void;
  selectArea(area: ImportedArea | null): void;
}

/** Edits are laid over the defaults, so a stand that syncs in meanwhile is still matched. */
export function useImportSelection(preview: ImportPreview): ImportSelection {
  const stands = useClubRecords('stands');
  const boundary = useClubRecords('boundary');
  const areas = useMemo(() => listUsableAreas(preview.areas), [preview]);
  const [selectedArea, selectArea] = useState(
    boundary ? null : (areas[0] ?? null),
  );
  const [editsByIndex, setEditsByIndex] = useState(
    new Map<number, CandidateEdit>(),
  );
  const defaultCandidates = useMemo(
    () => buildCandidates(preview.waypoints, stands),
    [preview, stands],
  );
  const candidates = useMemo(
    () =>
      defaultCandidates.map(candidate => ({
        ...candidate,
        ...editsByIndex.get(candidate.index),
      })),
    [defaultCandidates, editsByIndex],
  );

  function editCandidates(
    targets: StandCandidate[],
    edit: CandidateEdit,
  ): void {
    setEditsByIndex(previousEdits => {
      const edits = new Map(previousEdits);
      targets.forEach(({index}) =>
        edits.set(index, {...edits.get(index), ...edit}),
      );
      return edits;
    });
  }

  return {
    candidates,
    selectedCandidates: candidates.filter(candidate => candidate.isSelected),
    areas,
    selectedArea,
    boundaryRing: (selectedArea ?? boundary)?.ring ?? null,
    isEdited: editsByIndex.size > 0,
    editCandidates,
    selectArea,
  };
}
