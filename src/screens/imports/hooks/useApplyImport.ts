import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {notifySuccess} from '../../../components/Toast';
import {useClubRequest} from '../../../hooks/useClubMutations';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useImportStands} from '../../../hooks/useImports';
import {saveBoundary} from '../../../services/clubs';
import type {ImportSelection} from './useImportSelection';

interface ImportSubmission {
  isPending: boolean;
  boundaryError: Error | null;
  applyImport(): void;
}

/** Stores the stands first, so that no problem with the boundary can block them. */
export function useApplyImport({
  selectedCandidates,
  selectedArea,
  isEdited,
  editCandidates,
}: ImportSelection): ImportSubmission {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const navigation = useNavigation();
  const allowNavigation = useDiscardGuard(isEdited);
  const importStands = useImportStands();
  const boundaryRequest = useClubRequest(saveBoundary, {hasInlineError: true});
  const count = selectedCandidates.length;

  function openMap(): void {
    allowNavigation();
    navigation.navigate('Tabs', {screen: 'Map'}, {pop: true});
  }

  function applyArea(): void {
    if (!selectedArea) {
      openMap();
    } else if (selectedArea.isValid) {
      boundaryRequest.mutate(selectedArea.ring, {
        onSuccess() {
          notifySuccess(t('boundarySaved', {count}));
          openMap();
        },
      });
    } else {
      allowNavigation();
      navigation.dispatch(
        StackActions.replace('BoundaryEditor', {ring: selectedArea.ring}),
      );
    }
  }

  function applyImport(): void {
    if (count === 0) {
      return applyArea();
    }
    importStands.mutate(selectedCandidates, {
      onSuccess() {
        // A retry after a failed boundary request must not add them again.
        editCandidates(selectedCandidates, {isSelected: false});
        notifySuccess(t('standsAdded', {count}));
        applyArea();
      },
    });
  }

  return {
    isPending: importStands.isPending || boundaryRequest.isPending,
    boundaryError: boundaryRequest.error,
    applyImport,
  };
}
