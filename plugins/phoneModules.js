const path = require('node:path');

const NOT_FOR_PHONES = [/\.web\.[^/]+$/, /(^|\/)node_modules\/(react-native-web|react-dom)\//, /^(fixtures|server)\//];

/**
 * Stops a build that would put a browser's module, the sample data or the server on a phone.
 * @param {string} root
 * @param {string} importer
 * @param {string} file
 */
function refuseOnPhone(root, importer, file) {
  const [from, to] = [path.relative(root, importer), path.relative(root, file).replaceAll(path.sep, '/')];
  if (NOT_FOR_PHONES.some((pattern) => pattern.test(to))) {
    throw new Error(`${from} imports ${to}, which must not be in a phone's bundle.`);
  }
}

module.exports = { refuseOnPhone };
