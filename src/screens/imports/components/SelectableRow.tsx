import type {ReactNode} from 'react';
import {View} from 'react-native';
import {CheckGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import {ListRow, type ListRowProps} from '../../../components/ListRow';

interface SelectableRowProps extends ListRowProps {
  role: 'checkbox' | 'radio';
  isSelected: boolean;
}

export function SelectableRow({
  isSelected,
  ...rowProps
}: SelectableRowProps): ReactNode {
  const shapeClass = rowProps.role === 'radio' ? 'rounded-full' : 'rounded-lg';
  const fillClass = isSelected
    ? 'border-ink bg-ink'
    : 'border-muted bg-transparent';
  return (
    <ListRow
      aria-checked={isSelected}
      leading={
        <View
          className={`h-7 w-7 items-center justify-center border-2 ${shapeClass} ${fillClass}`}>
          {isSelected && <Icon glyph={CheckGlyph} color="on-ink" size={18} />}
        </View>
      }
      trailing={null}
      {...rowProps}
    />
  );
}
