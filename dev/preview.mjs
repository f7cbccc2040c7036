import {fileURLToPath} from 'node:url';
import {transformAsync} from '@babel/core';
import {build, createLogger, createServer, preview} from 'vite';

const WEB_FIRST = [
  '.web.js',
  '.web.jsx',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const ANIMATION_LIBRARY =
  /react-native-(reanimated|worklets|gesture-handler|sortables)|@gorhom\/bottom-sheet/;
const MAY_HOLD_WORKLETS = /worklet|reanimated|Gesture\./i;
const SERVER_PATHS = '^/(api/|dev/mail|health|socket\\.io/)';

// Without this, Reanimated's callbacks fire but nothing moves.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {id: /\.jsx?$/, code: MAY_HOLD_WORKLETS},
    handler(code, id) {
      if (
        id.includes('node_modules') &&
        (id.includes('/.vite/') || !ANIMATION_LIBRARY.test(id))
      )
        return null;
      return transformAsync(code, {
        filename: id,
        configFile: false,
        babelrc: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      }).then(result => ({code: result.code, map: null}));
    },
  },
};

// Some React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'};

// A phone that closes drops its socket without a goodbye, which is no fault.
function quietLogger() {
  const logger = createLogger('error');
  const {error} = logger;
  logger.error = (message, options) => {
    const isHangUp =
      message.includes('ws proxy') &&
      ['ECONNRESET', 'EPIPE'].includes(options?.error?.code);
    if (!isHangUp) error(message, options);
  };
  return logger;
}

const configFor = ({isLive, serverUrl, port, outDir}) => ({
  configFile: false,
  root: fileURLToPath(new URL('browser', import.meta.url)),
  logLevel: 'error',
  customLogger: quietLogger(),
  define: {global: 'globalThis', __DEV__: String(isLive)},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: WEB_FIRST,
  },
  plugins: [worklets],
  optimizeDeps: {
    rolldownOptions: {
      resolve: {extensions: WEB_FIRST},
      moduleTypes,
      plugins: [worklets],
    },
  },
  build: {
    outDir,
    emptyOutDir: true,
    reportCompressedSize: false,
    rolldownOptions: {moduleTypes},
  },
  [isLive ? 'server' : 'preview']: {
    host: '127.0.0.1',
    port,
    proxy: {[SERVER_PATHS]: {target: serverUrl, ws: true}},
  },
});

const describe = server => ({
  url: server.resolvedUrls.local[0].replace(/\/$/, ''),
  close: () => server.close(),
});

/** The preview that reloads as files change. */
export async function startLivePreview({serverUrl, port}) {
  const server = await createServer(configFor({isLive: true, serverUrl, port}));
  return describe(await server.listen());
}

export const buildPreview = outDir => build(configFor({isLive: false, outDir}));

export async function serveBuiltPreview({serverUrl, outDir}) {
  return describe(
    await preview(configFor({isLive: false, serverUrl, port: 0, outDir})),
  );
}
