/** Bundles src/map/page into one HTML string that the app's web view loads. */
import {createHash} from 'node:crypto';
import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {build, type Plugin} from 'esbuild';
import {createLatinSubset} from './fontSubset';

const MAP_DIRECTORY = path.join(__dirname, '../src/map');
const OUTPUT_PATH = path.join(MAP_DIRECTORY, 'generated/pageHtml.ts');

const fontSubsetPlugin: Plugin = {
  name: 'font-subset',
  setup(bundler) {
    bundler.onLoad({filter: /\.ttf$/}, async font => ({
      contents: await createLatinSubset(font.path),
      loader: 'dataurl',
    }));
  },
};

async function bundleEntry(entryPath: string): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [path.join(MAP_DIRECTORY, entryPath)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome90'],
    // Leaflet's stylesheet refers to images of controls that the page does not use.
    loader: {'.png': 'empty', '.svg': 'dataurl'},
    plugins: [fontSubsetPlugin],
  });
  return outputFiles[0].text;
}

function getHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

async function buildMapPage(): Promise<void> {
  const [script, style] = await Promise.all(
    ['page/index.ts', 'page/styles/index.css'].map(bundleEntry),
  );
  const contentSecurityPolicy = [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    'img-src data:',
    'font-src data:',
    `script-src ${getHashSource(script)}`,
    `style-src ${getHashSource(style)}`,
  ].join('; ');
  const html = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<title>Map</title>
<style>${style}</style>
</head>
<body><script>${script}</script></body>
</html>`;
  await mkdir(path.dirname(OUTPUT_PATH), {recursive: true});
  await writeFile(
    OUTPUT_PATH,
    `export const PAGE_HTML: string = ${JSON.stringify(html)};\n`,
  );
}

buildMapPage();
