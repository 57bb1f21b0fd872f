import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Recorded replies are kept beside the repository, not in it.
const FOLDER = path.resolve(__dirname, '../../../shared');

export const hasShared = existsSync(path.join(FOLDER, 'recordings'));

if (!hasShared && process.env.CI === 'true') throw new Error(`CI needs the recordings in ${FOLDER}`);

export const sharedPath = (file) => path.join(FOLDER, file);
export const sharedText = (file) => readFileSync(sharedPath(file), 'utf8');
export const sharedJson = (file) => JSON.parse(sharedText(file));
