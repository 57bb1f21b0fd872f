import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Recorded replies are kept beside the repository, not in it.
const FOLDER = path.resolve(__dirname, '../../../shared');

export const hasShared = existsSync(path.join(FOLDER, 'recordings'));

if (!hasShared && process.env.NO_SKIPS === '1') throw new Error(`NO_SKIPS=1 needs the recordings in ${FOLDER}`);

export const sharedPath = (file) => path.join(FOLDER, file);
export const sharedText = (file) => readFileSync(sharedPath(file), 'utf8');
export const sharedJson = (file) => JSON.parse(sharedText(file));
