import type {PropsWithChildren, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {confirmDiscard} from '../hooks/useDiscardGuard';
import {Button} from './Button';
import {LinkButton} from './LinkButton';
import {Sheet, SheetTitle} from './Sheet';

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  submitLabel?: string;
  isSubmitting?: boolean;
  onSubmit(): void;
  onRemove?(): void;
  onClose(): void;
}

/** A sheet that holds a form, and asks before it discards typed input. */
export function FormSheet({
  title,
  isDirty,
  submitLabel,
  isSubmitting,
  onSubmit,
  onRemove,
  onClose,
  children,
}: PropsWithChildren<FormSheetProps>): ReactNode {
  const {t} = useTranslation();

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet
      title={title}
      header={
        <View className="min-h-touch flex-row items-center justify-between">
          <SheetTitle title={title} />
          {onRemove && (
            <LinkButton
              label={t('common.remove')}
              color="danger"
              onPress={onRemove}
            />
          )}
        </View>
      }
      isDismissible={!isDirty}
      onClose={requestClose}>
      {children}
      <View className="flex-row gap-3">
        <Button
          label={t('common.cancel')}
          variant="secondary"
          className="flex-1"
          onPress={requestClose}
        />
        <Button
          label={submitLabel ?? t('common.done')}
          isLoading={isSubmitting}
          className="flex-1"
          onPress={onSubmit}
        />
      </View>
    </Sheet>
  );
}
