import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CheckGlyph} from './glyphs';
import {Icon, type Glyph} from './Icon';
import {useBottomInset} from './insets';
import {ListRow} from './ListRow';
import {MAX_UNFILTERED_ROW_COUNT, SearchField} from './SearchField';
import {Sheet, SheetTitle} from './Sheet';
import {SheetFrame} from './SheetFrame';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  glyph?: Glyph;
  isDestructive?: boolean;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selectedValue?: Value;
  /** Called after `onClose`. */
  onSelect(value: Value): void;
  onClose(): void;
}

function OptionRow<Value>({
  option,
  selectedValue,
  onSelect,
  onClose,
}: OptionSheetProps<Value> & {option: Option<Value>}): ReactNode {
  const color = option.isDestructive ? 'danger' : 'foreground';
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      titleColor={color}
      leading={option.glyph && <Icon glyph={option.glyph} color={color} />}
      trailing={
        option.value === selectedValue && (
          <Icon glyph={CheckGlyph} color="link" />
        )
      }
      onPress={() => {
        onClose();
        onSelect(option.value);
      }}
    />
  );
}

function SearchableOptionList<Value>(
  props: OptionSheetProps<Value>,
): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useBottomInset();
  const [query, setQuery] = useState('');
  const normalizedQuery = query.trim().toLowerCase();
  const options = props.options.filter(({label, description = ''}) =>
    `${label} ${description}`.toLowerCase().includes(normalizedQuery),
  );

  return (
    <View className="flex-1 px-gutter pt-1">
      <SheetTitle title={props.title} />
      <SearchField
        label={t('common.search')}
        hint={options.length === 0 ? t('common.noMatches') : undefined}
        value={query}
        onChangeText={setQuery}
        className="mt-3"
      />
      <BottomSheetFlatList
        data={options}
        renderItem={({item}: {item: Option<Value>}) => (
          <OptionRow {...props} option={item} />
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{paddingBottom}}
      />
    </View>
  );
}

/** A menu or a single choice. A long list is virtualized and gets a search field. */
export function OptionSheet<Value>(props: OptionSheetProps<Value>): ReactNode {
  const {title, options, onClose} = props;
  return options.length > MAX_UNFILTERED_ROW_COUNT ? (
    <SheetFrame title={title} onClose={onClose} isFullHeight>
      <SearchableOptionList {...props} />
    </SheetFrame>
  ) : (
    <Sheet title={title} onClose={onClose}>
      <View>
        {options.map((option, index) => (
          <OptionRow key={index} {...props} option={option} />
        ))}
      </View>
    </Sheet>
  );
}
