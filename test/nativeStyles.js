/* eslint-env jest */

import {readFileSync} from 'node:fs';
import postcss from 'postcss';
import {Platform} from 'react-native';
import {registerCSS, setupAllComponents} from 'react-native-css-interop/test';
import tailwind from 'tailwindcss';

/** Resolves class names in the calling test file as a phone does. Jest otherwise ignores them. */
export function enableNativeStyles() {
  let css;

  beforeAll(async () => {
    process.env.NATIVEWIND_OS = Platform.OS;
    const result = await postcss([
      tailwind(require('../tailwind.config')),
    ]).process(readFileSync('global.css'), {from: undefined});
    css = result.css;
    setupAllComponents();
  });

  beforeEach(() => registerCSS(css, {inlineRem: 16}));
}
