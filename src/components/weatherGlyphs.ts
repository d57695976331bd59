import Cloud from 'iconsax-react-nativejs/dist/cjs/Cloud';
import CloudDrizzle from 'iconsax-react-nativejs/dist/cjs/CloudDrizzle';
import CloudFog from 'iconsax-react-nativejs/dist/cjs/CloudFog';
import CloudLightning from 'iconsax-react-nativejs/dist/cjs/CloudLightning';
import CloudSnow from 'iconsax-react-nativejs/dist/cjs/CloudSnow';
import CloudSunny from 'iconsax-react-nativejs/dist/cjs/CloudSunny';
import Sun from 'iconsax-react-nativejs/dist/cjs/Sun1';
import type {Weather} from '../domain/records';
import {parseWeatherSymbol, type WeatherSymbol} from '../domain/weather';
import type {Glyph} from './Icon';

const GLYPHS_BY_SYMBOL: Record<WeatherSymbol, Glyph> = {
  clear: Sun,
  partly_cloudy: CloudSunny,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  rain: CloudDrizzle,
  showers: CloudDrizzle,
  thunderstorm: CloudLightning,
  snow: CloudSnow,
  snow_showers: CloudSnow,
};

export function getWeatherGlyph(symbol: Weather['symbol']): Glyph {
  return GLYPHS_BY_SYMBOL[parseWeatherSymbol(symbol) ?? 'partly_cloudy'];
}
