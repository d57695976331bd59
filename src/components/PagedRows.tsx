import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {LinkButton} from './LinkButton';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

interface PagedRowsProps<Row> {
  rows: readonly Row[];
  children(row: Row, index: number): ReactNode;
}

/** Renders the first rows of a list inside a scroll view, and further pages on request. */
export function PagedRows<Row>({
  rows,
  children,
}: PagedRowsProps<Row>): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'common'});
  const [maxRowCount, setMaxRowCount] = useState(INITIAL_ROW_COUNT);
  const visibleRows = rows.slice(0, maxRowCount);
  const canExpand = rows.length > maxRowCount;
  const canCollapse = visibleRows.length > INITIAL_ROW_COUNT;
  return (
    <>
      {visibleRows.map(children)}
      {(canExpand || canCollapse) && (
        <View className="-my-2 flex-row justify-evenly">
          {canExpand && (
            <LinkButton
              label={t('showMore')}
              onPress={() => setMaxRowCount(maxRowCount + PAGE_SIZE)}
            />
          )}
          {canCollapse && (
            <LinkButton
              label={t('showLess')}
              onPress={() => setMaxRowCount(INITIAL_ROW_COUNT)}
            />
          )}
        </View>
      )}
    </>
  );
}
