import { fileURLToPath } from 'node:url';

// This file and the packed bundle both sit one folder below the package, so the same path serves both.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
