import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {create} from 'zustand';
import {AppText} from './AppText';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface ConfirmationOptions {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve(isConfirmed: boolean): void;
}

const useConfirmationStore = create<{request: ConfirmationRequest | null}>(
  () => ({request: null}),
);

function settleRequest(isConfirmed: boolean): void {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({request: null});
}

/** Shows a sheet and resolves to whether the user confirmed. */
export function requestConfirmation(
  options: ConfirmationOptions,
): Promise<boolean> {
  settleRequest(false);
  return new Promise(resolve =>
    useConfirmationStore.setState({request: {...options, resolve}}),
  );
}

export function ConfirmationHost(): ReactNode {
  const {t} = useTranslation();
  const request = useConfirmationStore(state => state.request);
  // The host unmounts with the session or the club, and the next one must not inherit its request.
  useEffect(() => () => settleRequest(false), []);
  if (!request) {
    return null;
  }
  const {
    title,
    message,
    confirmLabel,
    cancelLabel = t('common.cancel'),
    isDestructive = true,
  } = request;
  return (
    <Sheet title={title} onClose={() => settleRequest(false)}>
      <AppText color="muted" className="mb-2">
        {message}
      </AppText>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'ink'}
        onPress={() => settleRequest(true)}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={() => settleRequest(false)}
      />
    </Sheet>
  );
}
