// Metro inlines EXPO_PUBLIC_* values but leaves them out of its cache key, so a release could keep the demo's addresses.
// This transformer skips the cache for the few files that use one, so builds with different values share the rest.
const { unstable_transformerPath } = require('expo/metro-config');

const expoWorker = require(unstable_transformerPath);

module.exports = {
  ...expoWorker,

  /**
   * Metro calls this for each file that is not in its cache.
   * @param {[config: object, root: string, file: string, source: Buffer, options: object]} args
   */
  async transform(...args) {
    const [, , , source] = args;
    return { ...(await expoWorker.transform(...args)), namesPublicEnv: source.includes('EXPO_PUBLIC_') };
  },

  /** @param {import('metro-cache').CacheStore<{ namesPublicEnv?: boolean }>} store */
  skippingPublicEnv: (store) =>
    /** @type {typeof store} */ ({
      get: (key) => store.get(key),
      set: (key, result) => (result.namesPublicEnv ? undefined : store.set(key, result)),
      clear: () => store.clear(),
    }),
};
