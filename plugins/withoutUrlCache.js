// Plain JavaScript, since Expo loads plugins without compiling them.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const NO_CACHE = '    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)\n';

/**
 * iOS keeps each request's address in a shared cache on disk, and ours hold coordinates.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('Cannot turn off the URL cache: AppDelegate has no launch method.');
    if (!contents.includes(NO_CACHE)) mod.modResults.contents = contents.replace(LAUNCH, `$&${NO_CACHE}`);
    return mod;
  });
