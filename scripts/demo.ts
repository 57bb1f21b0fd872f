// The app in a browser on made-up conditions, with the backend beside it. It needs no internet, account or location.
import { readFile } from 'node:fs/promises';

import sirv from 'sirv';

import { answer } from '../fixtures/answer';
import { demoPage } from '../fixtures/demoPage';
import { SCENARIOS } from '../fixtures/scenarios';
import type { Scene } from '../fixtures/scene';
import { standIn } from '../fixtures/standIn';
import { BACKEND_PORT, startBackend } from './lib/backend';
import { exportApp } from './lib/exportApp';
import { listen } from './lib/listen';

const FOLDER = 'dist/demo';
const PORT = Number(process.env.DEMO_PORT ?? 8080);
const SOURCES_PATH = '/sources';

const scenes = new Map<string, Scene>(Object.entries(SCENARIOS));
const unknown = (name: string): string =>
  `No scenario is called "${name}". Choose from: ${[...scenes.keys()].join(', ')}.`;
const sceneCalled = (name: string): Scene | undefined => scenes.get(name.toLowerCase().trim().replace(/\s+/g, '-'));

async function main(): Promise<void> {
  const name = process.argv.slice(2).join(' ') || 'calm';
  const first = sceneCalled(name);
  if (first === undefined) throw new Error(unknown(name));
  let scene = first;

  // The sources are on the page's own origin, so that the build holds no port and can be cached.
  await exportApp(['web'], FOLDER, {
    EXPO_PUBLIC_NWS_URL: SOURCES_PATH,
    EXPO_PUBLIC_TIDES_URL: SOURCES_PATH,
    EXPO_PUBLIC_WATER_URL: SOURCES_PATH,
    EXPO_PUBLIC_BACKEND_URL: `http://127.0.0.1:${BACKEND_PORT}`,
  });
  const html = await readFile(`${FOLDER}/index.html`, 'utf8');
  const files = sirv(FOLDER);
  const sources = standIn((url) => answer(scene, url, Date.now()));

  const { url } = await listen((request, response) => {
    const { pathname, search, searchParams } = new URL(request.url ?? '/', 'http://demo');
    if (pathname.startsWith(`${SOURCES_PATH}/`)) {
      request.url = pathname.slice(SOURCES_PATH.length) + search;
      return sources(request, response);
    }
    if (pathname !== '/') return files(request, response);
    const asked = searchParams.get('scenario') ?? name;
    const found = sceneCalled(asked);
    if (found === undefined) return void response.writeHead(404, { 'Content-Type': 'text/plain' }).end(unknown(asked));
    scene = found;
    response
      .writeHead(200, { 'Content-Type': 'text/html', 'Cache-Control': 'no-store' })
      .end(demoPage(html, scene.place));
  }, PORT);

  startBackend({ DATA_DIR: process.env.DATA_DIR ?? '.data/demo' });
  console.log(`\nOpen ${url} for the "${name}" scenario.`);
  console.log(`For another, add ?scenario= and one of: ${[...scenes.keys()].join(', ')}.`);
}

main().catch((error: unknown) => {
  const isTaken = error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
  console.error(isTaken ? `Port ${PORT} is in use. Set DEMO_PORT to another.` : String(error));
  process.exit(1);
});
