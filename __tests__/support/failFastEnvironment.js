const { TestEnvironment } = require('jest-environment-node');

/** For mutation: one failure kills a mutant, so the rest of the file is skipped. */
module.exports = class extends TestEnvironment {
  handleTestEvent({ name, test }) {
    if (name === 'test_fn_failure') this.hasFailed = true;
    if (name === 'test_start' && this.hasFailed) test.mode = 'skip';
  }
};
