const path = require('node:path');
const dotenv = require('dotenv');

dotenv.config({path: path.join(__dirname, '../.env'), quiet: true});

const read = names =>
  Object.fromEntries(names.map(name => [name, process.env[name] ?? '']));

/** Written into the JavaScript bundle, so never a secret. */
const inlined = read([
  'PUBLIC_URL',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_MAPS_IOS_KEY',
]);

/** What Gradle and the Podfile read. */
const native = {
  ...inlined,
  ...read([
    'APPLE_TEAM_ID',
    'ANDROID_KEYSTORE_FILE',
    'ANDROID_KEYSTORE_PASSWORD',
    'ANDROID_KEY_ALIAS',
    'ANDROID_KEY_PASSWORD',
  ]),
  LINK_HOST: new URL(inlined.PUBLIC_URL || 'http://localhost').hostname,
};

module.exports = {inlined};
if (require.main === module) console.log(JSON.stringify(native));
