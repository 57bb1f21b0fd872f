#!/usr/bin/env node
// The `paddling-conditions` command: `npm run badge`, run from its TypeScript source wherever the package is installed.
require('tsx/cjs/api').register();
require('./badge');
