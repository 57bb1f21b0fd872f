// Loopback addresses, and the Android emulator's address for its host.
const LOCAL_HOST = /^(.*\.)?localhost\.?$|^127\.\d+\.\d+\.\d+$|^(0\.0\.0\.0|\[::1?\]|10\.0\.2\.2)$/;

/**
 * Stops a phone's release build that could never reach its server, unless it is meant to have none.
 * @param {Record<string, string | undefined>} env
 */
function requireBackend({ EXPO_PUBLIC_BACKEND_URL: address = '', WITHOUT_BACKEND }) {
  const url = URL.canParse(address) ? new URL(address) : undefined;
  if (WITHOUT_BACKEND === '1' || (url?.protocol === 'https:' && !LOCAL_HOST.test(url.hostname))) return;
  throw new Error(
    `A release build cannot reach its server at ${address || 'localhost, the default'}. Set EXPO_PUBLIC_BACKEND_URL ` +
      'to its https:// address, or set WITHOUT_BACKEND=1 to try the app with no launches, hazards or place search.',
  );
}

module.exports = { requireBackend };
