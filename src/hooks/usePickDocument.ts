import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {PickedDocument} from '../platform/files';
import {useAdapters} from './contexts';

/** `onPick` is not called when the user cancels. */
export function usePickDocument(
  onPick: (file: PickedDocument) => void,
): UseMutationResult<PickedDocument | null, Error, void> {
  const {documentPicker} = useAdapters();
  return useMutation({
    mutationFn: () => documentPicker.pickDocument(),
    onSuccess: file => file && onPick(file),
  });
}
