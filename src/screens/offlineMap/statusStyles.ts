import CloudCross from 'iconsax-react-nativejs/dist/cjs/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/cjs/Danger';
import Download from 'iconsax-react-nativejs/dist/cjs/ImportCurve';
import MapGlyph from 'iconsax-react-nativejs/dist/cjs/Map1';
import TickCircle from 'iconsax-react-nativejs/dist/cjs/TickCircle';
import type {Glyph} from '../../components/Icon';
import type {Tone} from '../../components/tones';
import type {OfflineMapStatus} from '../../map/OfflineDownloader';

export const STATUS_STYLES: Record<
  OfflineMapStatus,
  {glyph: Glyph; tone: Tone}
> = {
  checking: {glyph: MapGlyph, tone: 'neutral'},
  noArea: {glyph: MapGlyph, tone: 'neutral'},
  noImagery: {glyph: MapGlyph, tone: 'neutral'},
  downloading: {glyph: Download, tone: 'accent'},
  paused: {glyph: CloudCross, tone: 'warning'},
  storageFull: {glyph: Danger, tone: 'warning'},
  removed: {glyph: Download, tone: 'neutral'},
  capped: {glyph: TickCircle, tone: 'warning'},
  ready: {glyph: TickCircle, tone: 'free'},
};

export function isUnfinished(
  status: OfflineMapStatus,
): status is 'downloading' | 'paused' | 'storageFull' {
  return (
    status === 'downloading' || status === 'paused' || status === 'storageFull'
  );
}
