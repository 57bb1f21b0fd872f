import { exportApp } from './lib/exportApp';

void (process.argv[2] === 'phones' ? exportApp(['ios', 'android'], 'dist/phones') : exportApp(['web'], 'dist/web'));
