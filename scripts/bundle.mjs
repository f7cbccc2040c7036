// Builds and checks each platform's release bundle, with no mobile SDK.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {reactNative} from './reactNative.mjs';

const LARGEST_BUNDLE_BYTES = 5_000_000;
const HERMESC = path.resolve(
  'node_modules/hermes-compiler/hermesc',
  {
    linux: 'linux64-bin/hermesc',
    darwin: 'osx-bin/hermesc',
    win32: 'win64-bin/hermesc.exe',
  }[process.platform],
);

// Only the bundle is checked here, so any address will do.
process.env.PUBLIC_URL = 'https://tablemoot.example';

function bundle(platform) {
  const file = `build/${platform}/index.bundle`;
  mkdirSync(path.dirname(file), {recursive: true});
  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=build/${platform}`,
  );
  execFileSync(HERMESC, [
    '-O',
    '-w',
    '-emit-binary',
    '-out',
    `${file}.hbc`,
    file,
  ]);

  const {sources} = JSON.parse(readFileSync(`${file}.map`));
  const fromDev = sources.filter(source =>
    path.resolve(source).startsWith(path.resolve('dev') + path.sep),
  );
  if (fromDev.length > 0)
    throw new Error(`The ${platform} bundle holds ${fromDev.join(', ')}`);

  const {size} = statSync(file);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
  if (size >= LARGEST_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle is over 5 MB.`);
}

['android', 'ios'].forEach(bundle);
