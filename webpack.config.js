/* eslint-env node */

const path = require('node:path');
const HtmlWebpackPlugin = require('html-webpack-plugin');
const {DefinePlugin} = require('webpack');

// These libraries ship JSX or worklets, which need Babel.
const TRANSPILED_LIBRARIES =
  /node_modules[\\/](@gorhom[\\/]bottom-sheet|react-native-(confirmation-code-field|css-interop|reanimated|toast-message|worklets|zoom-toolkit))[\\/]/;

/** Builds the browser preview of the app. */
module.exports = (_, {mode}) => ({
  entry: './dev/preview/index.tsx',
  output: {
    path: path.join(__dirname, 'build/preview'),
    publicPath: '/',
    clean: true,
  },
  cache: {
    type: 'filesystem',
    cacheDirectory: path.join(__dirname, '.cache/webpack'),
    buildDependencies: {config: [__filename]},
  },
  devtool: mode === 'development' && 'eval-cheap-module-source-map',
  // The preview is only served on loopback, where build time matters more than size.
  optimization: {minimize: false, concatenateModules: false},
  performance: false,
  stats: 'errors-warnings',
  resolve: {
    alias: {'react-native$': 'react-native-web'},
    extensions: ['.web.js', '.tsx', '.ts', '.js', '.json'],
  },
  module: {
    rules: [
      {
        test: /\.js$/,
        type: 'javascript/auto',
        resolve: {fullySpecified: false},
      },
      {test: /\.png$/, type: 'asset'},
      {
        test: /\.(js|tsx?)$/,
        exclude: {and: [/node_modules/], not: [TRANSPILED_LIBRARIES]},
        loader: 'babel-loader',
        options: {
          cacheDirectory: true,
          configFile: false,
          envName: mode,
          sourceType: 'unambiguous',
          presets: [
            [
              'module:@react-native/babel-preset',
              {disableImportExportTransform: true},
            ],
            'nativewind/babel',
          ],
        },
      },
      {
        test: /\.css$/,
        use: [
          'style-loader',
          'css-loader',
          {
            loader: 'postcss-loader',
            options: {postcssOptions: {plugins: ['tailwindcss']}},
          },
        ],
      },
    ],
  },
  plugins: [
    new HtmlWebpackPlugin({template: 'dev/preview/index.html'}),
    new DefinePlugin({__DEV__: mode === 'development'}),
  ],
  devServer: {host: 'localhost', port: 3000, static: false},
  infrastructureLogging: {level: 'warn'},
});
