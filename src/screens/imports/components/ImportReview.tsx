import FolderOpen from 'iconsax-react-nativejs/dist/cjs/FolderOpen';
import {useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {IconButton} from '../../../components/IconButton';
import {Notice} from '../../../components/Notice';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {listOmissions, type ImportPreview} from '../../../domain/imports';
import {useImportSelection} from '../hooks/useImportSelection';
import {AreaList} from './AreaList';
import {CandidateList} from './CandidateList';
import {ImportFooter} from './ImportFooter';
import {ImportMap} from './ImportMap';
import {OmissionList} from './OmissionList';

const TABS = ['stands', 'boundary', 'omissions'] as const;

type Tab = (typeof TABS)[number];

interface ImportReviewProps {
  fileName: string;
  preview: ImportPreview;
  onChooseFile(): void;
}

export function ImportReview({
  fileName,
  preview,
  onChooseFile,
}: ImportReviewProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const selection = useImportSelection(preview);
  const {candidates, areas, selectedArea} = selection;
  const [tab, setTab] = useState<Tab>(
    candidates.length > 0 ? 'stands' : 'boundary',
  );
  const omissions = useMemo(
    () => listOmissions(preview, selectedArea),
    [preview, selectedArea],
  );

  if (candidates.length === 0 && areas.length === 0) {
    return (
      <Screen
        title={fileName}
        isScrollable={false}
        footer={
          <Button
            label={t('chooseAnother')}
            variant="accent"
            onPress={onChooseFile}
          />
        }>
        <View className="px-gutter pb-3">
          <Notice title={t('nothing.title')} message={t('nothing.message')} />
        </View>
        <OmissionList omissions={omissions} />
      </Screen>
    );
  }
  return (
    <Screen
      title={fileName}
      isScrollable={false}
      action={
        <IconButton
          glyph={FolderOpen}
          label={t('chooseAnother')}
          variant="outlined"
          onPress={onChooseFile}
        />
      }
      footer={<ImportFooter selection={selection} />}>
      <View className="gap-3 px-gutter pb-2">
        <ImportMap selection={selection} />
        <SegmentedControl<Tab>
          label={t('tabs.label')}
          options={TABS.map(value => ({
            value,
            label: t(`tabs.${value}`, {count: omissions.length}),
          }))}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'stands' && <CandidateList selection={selection} />}
      {tab === 'boundary' && <AreaList selection={selection} />}
      {tab === 'omissions' && <OmissionList omissions={omissions} />}
    </Screen>
  );
}
