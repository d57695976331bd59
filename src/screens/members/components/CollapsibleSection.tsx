import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {LinkButton} from '../../../components/LinkButton';
import {SectionHeader} from '../../../components/SectionHeader';

const COLLAPSED_ROW_COUNT = 3;

interface CollapsibleSectionProps<Row> {
  title: string;
  rows: Row[];
  children(visibleRows: Row[]): ReactNode;
}

/** Shows the first rows until it is expanded, so that the roster below stays within reach. */
export function CollapsibleSection<Row>({
  title,
  rows,
  children,
}: CollapsibleSectionProps<Row>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'common'});
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <SectionHeader title={title}>
        {rows.length > COLLAPSED_ROW_COUNT && (
          <LinkButton
            label={
              isExpanded ? t('showLess') : t('showAll', {total: rows.length})
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionHeader>
      {children(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT))}
    </>
  );
}
