/** Renders scripts/icons into the launcher, launch screen and notification icons of both apps. */
import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import {PALETTES} from '../src/theme/palettes';

// Both layers use the canvas of an Android adaptive icon, of which a launcher shows the middle.
const CANVAS_SIZE = 108;
const LAUNCHER_CROP_SIZE = 72;
const STAND_CROP_SIZE = 58;

const IOS_DIRECTORY = path.join(__dirname, '../ios/Standboard/Images.xcassets');
const IOS_SCALES = [2, 3];
const IOS_ICON_POINT_SIZES = [20, 29, 40, 60];
const ANDROID_DIRECTORY = path.join(__dirname, '../android/app/src/main/res');
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};

const SKY = readFileSync(path.join(__dirname, 'icons/sky.svg'), 'utf8');
const STAND = readFileSync(path.join(__dirname, 'icons/stand.svg'), 'utf8');
const SILHOUETTE = colorStand(PALETTES.dark.background);
const LAUNCH_ICON = colorStand(PALETTES.night.muted);
const ROUND_ICON = `<clipPath id="disc"><circle cx="54" cy="54" r="34"/></clipPath>
  <g clip-path="url(#disc)">${SKY}${SILHOUETTE}</g>`;

function colorStand(color: string): string {
  return `<g color="${color}">${STAND}</g>`;
}

/** Renders the central `cropSize` units of `layers` as a square of `pixelSize`. */
function renderLayers(
  layers: string,
  cropSize: number,
  pixelSize: number,
): sharp.Sharp {
  const offset = (CANVAS_SIZE - cropSize) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${offset} ${offset} ${cropSize} ${cropSize}">${layers}</svg>`;
  return sharp(Buffer.from(svg)).png({compressionLevel: 9});
}

/** App Store Connect rejects an icon that has an alpha channel. */
function renderIosAppIcon(pixelSize: number): sharp.Sharp {
  return renderLayers(
    SKY + SILHOUETTE,
    LAUNCHER_CROP_SIZE,
    pixelSize,
  ).removeAlpha();
}

async function writeImages(
  directory: string,
  imagesByPath: Record<string, sharp.Sharp>,
): Promise<void> {
  for (const [relativePath, image] of Object.entries(imagesByPath)) {
    const outputPath = path.join(directory, relativePath);
    mkdirSync(path.dirname(outputPath), {recursive: true});
    await image.toFile(outputPath);
  }
}

async function writeIosIcons(): Promise<void> {
  const images: Record<string, sharp.Sharp> = {
    'AppIcon.appiconset/icon-1024.png': renderIosAppIcon(1024),
  };
  for (const scale of IOS_SCALES) {
    images[`LaunchIcon.imageset/launch-icon@${scale}x.png`] = renderLayers(
      LAUNCH_ICON,
      STAND_CROP_SIZE,
      120 * scale,
    );
    for (const size of IOS_ICON_POINT_SIZES) {
      images[`AppIcon.appiconset/icon-${size}@${scale}x.png`] =
        renderIosAppIcon(size * scale);
    }
  }
  await writeImages(IOS_DIRECTORY, images);
}

async function writeAndroidIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
    await writeImages(path.join(ANDROID_DIRECTORY, `mipmap-${density}`), {
      'ic_launcher.png': renderLayers(
        ROUND_ICON,
        LAUNCHER_CROP_SIZE,
        48 * scale,
      ),
      'ic_launcher_background.png': renderLayers(
        SKY,
        CANVAS_SIZE,
        CANVAS_SIZE * scale,
      ),
      'ic_launcher_foreground.png': renderLayers(
        SILHOUETTE,
        CANVAS_SIZE,
        CANVAS_SIZE * scale,
      ),
    });
    await writeImages(path.join(ANDROID_DIRECTORY, `drawable-${density}`), {
      'ic_notification.png': renderLayers(
        colorStand('white'),
        STAND_CROP_SIZE,
        24 * scale,
      ),
      'launch_icon.png': renderLayers(LAUNCH_ICON, CANVAS_SIZE, 288 * scale),
    });
  }
}

writeIosIcons().then(writeAndroidIcons);
