import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CodeField} from 'react-native-confirmation-code-field';
import {AppText} from '../../../components/AppText';
import {CODE_LENGTH, extractCode} from '../../../validation/signIn';

// The library's default, the cell count, would truncate a pasted message before it is parsed.
const MAX_PASTE_LENGTH = 500;

interface CodeInputProps {
  code: string;
  hasError: boolean;
  onChange(code: string): void;
}

export function CodeInput({
  code,
  hasError,
  onChange,
}: CodeInputProps): ReactNode {
  const {t} = useTranslation();
  const unfocusedBorderClass = hasError ? 'border-danger' : 'border-border';
  return (
    <View className="w-[316px] max-w-full self-center">
      <CodeField
        aria-label={t('signIn.code.label')}
        autoComplete="one-time-code"
        autoFocus
        // Android offers Paste only in a field with a caret.
        caretHidden={code !== ''}
        cellCount={CODE_LENGTH}
        inputMode="numeric"
        keyboardAppearance="dark"
        maxLength={MAX_PASTE_LENGTH}
        value={code}
        onChangeText={text => onChange(extractCode(text))}
        renderCell={({index, symbol, isFocused}) => (
          <View
            key={index}
            aria-hidden
            className={`min-h-14 w-[46px] items-center justify-center rounded-field border bg-surface ${isFocused ? 'border-link' : unfocusedBorderClass}`}>
            {isFocused ? (
              <View className="h-6 w-0.5 rounded-full bg-link" />
            ) : (
              <AppText variant="title">{symbol}</AppText>
            )}
          </View>
        )}
      />
    </View>
  );
}
