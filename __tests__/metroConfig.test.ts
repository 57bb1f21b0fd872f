import { execFileSync } from 'node:child_process';

import { QUIET_EXPO } from '../scripts/lib/run';

const REFUSED = [
  'src/services/secrets.web.ts',
  'node_modules/expo-location/build/ExpoLocation.web.js',
  'node_modules/react-native-web/dist/index.js',
  'node_modules/react-dom/client.js',
  'fixtures/scenarios.ts',
  'server/src/time.ts',
];
const ALLOWED = ['src/services/secrets.ts', 'contract/src/index.ts', 'node_modules/some-library/server/index.js'];

// In a process of its own, since Expo's Metro settings do not load under Jest.
const ASK = `
  const { resolveRequest } = require('./metro.config').resolver;
  const refuses = (platform) => (file) => {
    const found = () => ({ type: 'sourceFile', filePath: path.resolve(file) });
    try {
      resolveRequest({ dev: false, originModulePath: path.resolve('App.tsx'), resolveRequest: found }, 'name', platform);
    } catch (error) {
      return error.message.startsWith('App.tsx imports ' + file);
    }
  };
  JSON.stringify(['ios', 'android', 'web'].map((platform) => process.argv.slice(1).filter(refuses(platform))));
`;

test("Metro refuses a browser's modules, the fixtures and the server for a phone, and only for a phone", () => {
  const env = { ...process.env, ...QUIET_EXPO };
  const refused = execFileSync(process.execPath, ['--print', ASK, ...REFUSED, ...ALLOWED], { env });
  expect(JSON.parse(refused)).toEqual([REFUSED, REFUSED, []]);
});
