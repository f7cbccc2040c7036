// Checks that every native library is linked and generates its bindings, with no mobile SDK.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {reactNative} from './reactNative.mjs';

const manifestOf = folder => JSON.parse(readFileSync(`${folder}/package.json`));

const {dependencies, devDependencies} = manifestOf('.');
const libraries = Object.keys({...dependencies, ...devDependencies}).filter(
  name => existsSync(`node_modules/${name}/android`),
);
const specs = libraries
  .map(name => manifestOf(`node_modules/${name}`).codegenConfig)
  .filter(config => config && !config.includesGeneratedCode)
  .map(config => config.name);
const linked = JSON.parse(reactNative('config')).dependencies;

for (const platform of ['android', 'ios']) {
  for (const name of libraries)
    assert(
      linked[name]?.platforms[platform],
      `${name} is not linked on ${platform}.`,
    );

  const folder = `build/codegen/${platform}`;
  rmSync(folder, {recursive: true, force: true});
  reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);
  const generated = readdirSync(folder, {recursive: true}).join('\n');
  for (const spec of specs)
    assert(
      generated.includes(spec),
      `Codegen made nothing for ${spec} on ${platform}.`,
    );

  console.log(
    `${platform}: ${libraries.length} libraries linked, ${specs.length} specs generated`,
  );
}
