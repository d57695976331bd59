import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {useKeepRejectedSave} from '../../hooks/useLogDrafts';
import {RejectionSheet, type RejectionAlertProps} from '../sync/RejectionSheet';

/** The rejection is dismissed only after its content is stored as a draft. */
export function RejectedLogAlert({
  operation,
  errorCode,
  onDismiss,
}: RejectionAlertProps<'log.save'>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'logs.rejection'});
  const navigation = useNavigation();
  const {mutate: keepAsDraft} = useKeepRejectedSave(operation, errorCode);

  function openDraft(logId: string): void {
    onDismiss();
    navigation.navigate('LogEditor', {logId});
  }

  return (
    <RejectionSheet
      operations={[operation]}
      errorCode={errorCode}
      onDismiss={() => keepAsDraft(undefined, {onSuccess: onDismiss})}>
      <Notice tone="neutral" message={t('keptAsDraft')} />
      <Button
        label={t('openDraft')}
        variant="secondary"
        onPress={() => keepAsDraft(undefined, {onSuccess: openDraft})}
      />
    </RejectionSheet>
  );
}
