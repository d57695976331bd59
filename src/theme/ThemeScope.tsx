import {vars} from 'nativewind';
import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {PALETTES, type Palette, type ThemeName} from './palettes';

const ThemeContext = createContext<ThemeName>('dark');

export function useThemeName(): ThemeName {
  return useContext(ThemeContext);
}

/** Returns the theme's colours, for props that cannot take a class name. */
export function usePalette(): Palette {
  return PALETTES[useThemeName()];
}

function convertHexToChannels(hexColor: string): string {
  return [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16))
    .join(' ');
}

function buildColorVariables(palette: Palette): Record<string, string> {
  return Object.fromEntries(
    Object.entries(palette).map(([token, hexColor]) => [
      `--color-${token}`,
      convertHexToChannels(hexColor),
    ]),
  );
}

/** Applies a theme to the class names and `usePalette` calls of its descendants. */
export function ThemeScope({
  theme,
  children,
}: PropsWithChildren<{theme: ThemeName}>): ReactNode {
  const variables = useMemo(
    () => vars(buildColorVariables(PALETTES[theme])),
    [theme],
  );
  return (
    <ThemeContext value={theme}>
      <View style={variables} className="flex-1 overflow-hidden bg-background">
        {children}
      </View>
    </ThemeContext>
  );
}
