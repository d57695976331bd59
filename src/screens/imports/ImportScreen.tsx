import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Screen} from '../../components/Screen';
import {Skeleton} from '../../components/Skeleton';
import {usePreviewImport} from '../../hooks/useImports';
import {usePickDocument} from '../../hooks/usePickDocument';
import {ChooseFileFooter} from './components/ChooseFileFooter';
import {ImportGuide} from './components/ImportGuide';
import {ImportReview} from './components/ImportReview';

export function ImportScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const preview = usePreviewImport();
  const pickDocument = usePickDocument(preview.mutate);

  if (preview.isSuccess) {
    return (
      <ImportReview
        fileName={preview.variables.name}
        preview={preview.data}
        onChooseFile={pickDocument.mutate}
      />
    );
  }
  if (preview.isPending) {
    return (
      <Screen title={t('title')}>
        <AppText aria-live="polite" color="muted" numberOfLines={2}>
          {t('reading', {fileName: preview.variables.name})}
        </AppText>
        <Skeleton rowCount={6} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('title')}
      footer={
        <ChooseFileFooter
          fileName={preview.variables?.name}
          error={preview.error}
          isChoosing={pickDocument.isPending}
          onChooseFile={pickDocument.mutate}
          onRetry={() => preview.isError && preview.mutate(preview.variables)}
        />
      }>
      <ImportGuide />
    </Screen>
  );
}
