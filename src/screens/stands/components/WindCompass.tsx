import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Svg, {G, Path} from 'react-native-svg';
import {AppText} from '../../../components/AppText';
import {StandGlyph} from '../../../components/glyphs';
import {Icon} from '../../../components/Icon';
import type {WindSector} from '../../../domain/records';
import {WIND_SECTORS} from '../../../domain/stands';
import {SECTOR_DEGREES} from '../../../domain/wind';
import {usePalette} from '../../../theme/ThemeScope';

const RADIUS = 116;
const BUTTON_RADIUS = 30;
const BUTTON_DISTANCE = 85;
// The north sector, around the origin. Its stroke rounds the corners.
const SECTOR_PATH =
  'M-35.5-103A109 109 0 0 1 35.5-103L17-58.6A61 61 0 0 0-17-58.6Z';
// Points at the center, as a wind from that sector blows.
const ARROW_PATH = 'M0-48V-33M-5-38 0-33 5-38';

interface WindCompassProps {
  label: string;
  value: WindSector[];
  onChange(sectors: WindSector[]): void;
}

function getButtonFrame(
  index: number,
): Record<'left' | 'top' | 'width' | 'height', number> {
  const radians = (index * SECTOR_DEGREES * Math.PI) / 180;
  return {
    left: RADIUS + BUTTON_DISTANCE * Math.sin(radians) - BUTTON_RADIUS,
    top: RADIUS - BUTTON_DISTANCE * Math.cos(radians) - BUTTON_RADIUS,
    width: 2 * BUTTON_RADIUS,
    height: 2 * BUTTON_RADIUS,
  };
}

export function WindCompass({
  label,
  value,
  onChange,
}: WindCompassProps): ReactNode {
  const {t} = useTranslation();
  const palette = usePalette();
  const size = 2 * RADIUS;

  function toggleSector(toggledSector: WindSector): void {
    onChange(
      WIND_SECTORS.filter(
        sector => value.includes(sector) !== (sector === toggledSector),
      ),
    );
  }

  return (
    <View role="group" aria-label={label} className="self-center">
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox={`${-RADIUS} ${-RADIUS} ${size} ${size}`}>
        {WIND_SECTORS.map((sector, index) => {
          const isSelected = value.includes(sector);
          const color = palette[isSelected ? 'ink' : 'surface-raised'];
          return (
            <G
              key={sector}
              transform={`rotate(${index * SECTOR_DEGREES})`}
              strokeLinecap="round"
              strokeLinejoin="round">
              <Path
                d={SECTOR_PATH}
                fill={color}
                stroke={color}
                strokeWidth={10}
              />
              {isSelected && (
                <Path
                  d={ARROW_PATH}
                  fill="none"
                  stroke={palette.link}
                  strokeWidth={2}
                />
              )}
            </G>
          );
        })}
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        <Icon glyph={StandGlyph} size={30} />
      </View>
      {WIND_SECTORS.map((sector, index) => (
        <View key={sector} className="absolute" style={getButtonFrame(index)}>
          <Pressable
            role="checkbox"
            aria-label={t(`directions.${sector}`)}
            aria-checked={value.includes(sector)}
            onPress={() => toggleSector(sector)}
            className="flex-1 items-center justify-center rounded-full active:opacity-50">
            <AppText
              variant="strong"
              color={value.includes(sector) ? 'on-ink' : 'foreground'}>
              {sector}
            </AppText>
          </Pressable>
        </View>
      ))}
    </View>
  );
}
