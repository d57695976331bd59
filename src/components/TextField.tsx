import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {cssInterop} from 'nativewind';
import {useContext, useState, type ReactNode} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {usePalette, useThemeName} from '../theme/ThemeScope';
import {AppText, MAX_FONT_SCALE} from './AppText';
import {Icon, type Glyph} from './Icon';
import {IsInSheetContext} from './SheetFrame';

cssInterop(BottomSheetTextInput, {className: 'style'});

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** The label is then only announced, so `placeholder` must repeat it. */
  isLabelHidden?: boolean;
  glyph?: Glyph;
  error?: string;
  hint?: string;
  inputRef?(input: unknown): void;
}

export function TextField({
  label,
  isLabelHidden = false,
  glyph,
  error,
  hint,
  inputRef,
  onBlur,
  className = '',
  ...inputProps
}: TextFieldProps): ReactNode {
  const palette = usePalette();
  const theme = useThemeName();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;
  const validBorderClass = isFocused ? 'border-muted' : 'border-border';

  return (
    <View className={`gap-1 ${className}`}>
      {!isLabelHidden && (
        <AppText variant="label" color="muted">
          {label}
        </AppText>
      )}
      <View
        className={`flex-row items-center gap-2.5 rounded-field border bg-surface px-4 ${error ? 'border-danger' : validBorderClass}`}>
        {glyph && (
          <Icon glyph={glyph} color="muted" size={20} variant="Linear" />
        )}
        <Input
          ref={inputRef}
          aria-label={label}
          keyboardAppearance={theme === 'light' ? 'light' : 'dark'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.muted}
          selectionColor={palette.link}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 font-poppins-medium text-input text-foreground ${inputProps.multiline ? 'min-h-28 py-3.5' : 'min-h-[50px] py-0'}`}
          {...inputProps}
        />
      </View>
      <AppText
        aria-live="polite"
        variant="caption"
        color={error ? 'danger' : 'muted'}
        className="min-h-[18px]">
        {error ?? hint}
      </AppText>
    </View>
  );
}
