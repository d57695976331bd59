import {useEffect, type PropsWithChildren, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {ListCard} from '../../components/Card';
import {Sheet} from '../../components/Sheet';
import {dismissToast} from '../../components/Toast';
import {getErrorCodeMessage} from '../../i18n/errorMessages';
import type {Operation} from '../../services/sync';
import {OperationRow} from './OperationRow';

export interface RejectionAlertProps<Type extends Operation['type']> {
  operation: Extract<Operation, {type: Type}>;
  errorCode: string;
  onDismiss(): void;
}

interface RejectionSheetProps {
  operations: Operation[];
  errorCode: string;
  onDismiss(): void;
}

/** Says what was rejected and why. `children` offers what to do instead. */
export function RejectionSheet({
  operations,
  errorCode,
  onDismiss,
  children,
}: PropsWithChildren<RejectionSheetProps>): ReactNode {
  const {t} = useTranslation();
  // The toast that confirmed the rejected write may still be visible.
  useEffect(dismissToast, []);
  return (
    <Sheet
      title={t(
        errorCode === 'stand_taken' ? 'sync.standTaken' : 'sync.rejected',
      )}
      isDismissible={false}
      onClose={onDismiss}>
      <AppText color="muted">{getErrorCodeMessage(errorCode)}</AppText>
      <ListCard>
        {operations.map(operation => (
          <OperationRow key={operation.id} operation={operation} />
        ))}
      </ListCard>
      {children}
      <Button label={t('common.dismiss')} onPress={onDismiss} />
    </Sheet>
  );
}
