import ShareGlyph from 'iconsax-react-nativejs/dist/cjs/ExportCurve';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Icon, type Glyph} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {useIsExporting, useShareExport} from '../../../hooks/useExports';
import type {ExportFile} from '../../../services/exports';
import {usePalette} from '../../../theme/ThemeScope';

interface ExportRowProps {
  file: ExportFile;
  title: string;
  subtitle: string;
  glyph: Glyph;
}

export function ExportRow({
  file,
  title,
  subtitle,
  glyph,
}: ExportRowProps): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'exports'});
  const {link} = usePalette();
  const shareExport = useShareExport(file);
  const isExporting = useIsExporting(file);
  return (
    <ListRow
      title={title}
      subtitle={isExporting ? t('preparing') : subtitle}
      aria-busy={isExporting}
      leading={<Avatar glyph={glyph} />}
      trailing={
        isExporting ? (
          <ActivityIndicator aria-hidden color={link} />
        ) : (
          <Icon glyph={ShareGlyph} color="link" variant="Linear" />
        )
      }
      onPress={isExporting ? undefined : shareExport.mutate}
    />
  );
}
