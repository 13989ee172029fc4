import { defineConfig, transformWithOxc } from 'vite';
import { getPortOffset, getPorts, HOST } from '../ports.js';
import { resolveFromRoot } from '../processes/paths.js';

// Libraries ship their own .web.js files. The app has none.
const EXTENSIONS = ['.web.js', '.web.tsx', '.mjs', '.js', '.ts', '.tsx', '.json'];
const JSX_FILE_PATTERN = /^(?!.*\/(node_modules|\.cache)\/).*\.js$/;

// Firestore tests connectivity by loading an image from google.com after a network error.
const CONTENT_SECURITY_POLICY = `default-src 'self' 'unsafe-inline' data: blob: http://${HOST}:* ws://${HOST}:*`;

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: JSX_FILE_PATTERN },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

export default defineConfig(({ command }) => {
  const portOffset = getPortOffset();
  const server = {
    host: HOST,
    port: getPorts(portOffset).preview,
    strictPort: true,
    headers: { 'Content-Security-Policy': CONTENT_SECURITY_POLICY },
  };
  const moduleTypes = { '.js': 'jsx' };

  return {
    root: resolveFromRoot('dev', 'preview'),
    cacheDir: resolveFromRoot('.cache', `vite-${portOffset}`),
    logLevel: 'warn',
    plugins: [jsxInJsPlugin],
    define: {
      global: 'globalThis',
      __DEV__: command === 'serve',
      'process.env.TILLTHEN_PORT_OFFSET': JSON.stringify(String(portOffset)),
    },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions: EXTENSIONS } } },
    assetsInclude: ['**/*.m4a'],
    server,
    preview: server,
    build: {
      outDir: resolveFromRoot('.cache', `preview-${portOffset}`),
      emptyOutDir: true,
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(page => resolveFromRoot('dev', 'preview', page)),
        moduleTypes,
        onwarn: (warning, printWarning) => {
          if (!warning.id?.includes('node_modules')) {
            printWarning(warning);
          }
        },
      },
    },
  };
});
