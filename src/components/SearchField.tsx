import SearchNormal from 'iconsax-react-nativejs/dist/cjs/SearchNormal1';
import type {ReactNode} from 'react';
import {TextField, type TextFieldProps} from './TextField';

/** A longer list gets a search field. */
export const MAX_UNFILTERED_ROW_COUNT = 12;

export function SearchField(props: TextFieldProps): ReactNode {
  return (
    <TextField
      placeholder={props.label}
      isLabelHidden
      glyph={SearchNormal}
      autoCorrect={false}
      returnKeyType="search"
      {...props}
    />
  );
}
