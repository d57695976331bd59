import {PALETTES} from './palettes';

const SURFACE_TOKENS = ['background', 'surface', 'surface-raised'] as const;
const TEXT_TOKENS = [
  'foreground',
  'muted',
  'link',
  'free',
  'booked',
  'danger',
  'mine',
  'warning',
] as const;

function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(PALETTES))(
  '%s text has a contrast of 4.5 on every surface',
  (_, palette) => {
    const ratios = TEXT_TOKENS.flatMap(text =>
      SURFACE_TOKENS.map(surface =>
        getContrastRatio(palette[text], palette[surface]),
      ),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  },
);
