import { INLAND, RAMP } from '../../../fixtures/scenarios';
import { batchedCopyOf } from '../../../src/store/conditions/batching';
import { viewOf } from '../../../src/store/conditions/view';
import { GREEN, headline } from '../../support/badge';
import { onFakeClock, worldOf } from '../../support/world';

onFakeClock();

async function opened(settings = {}) {
  const world = worldOf(RAMP, { latency: () => 200, ...settings });
  const copy = batchedCopyOf(world.controller.store);
  await world.load();
  await world.pass(5_000);
  return { world, copy, onScreen: () => headline(viewOf(copy.getState()).outlook, world.local()) };
}

test("a reload's replies reach the screen together, as soon as the last is in", async () => {
  const { world, copy, onScreen } = await opened();
  world.start({ weather: () => ({ windMph: 12 }) });
  await world.pass(199);
  const badges = [];
  copy.subscribe(() => badges.push(onScreen()));
  await world.pass(1);
  expect([...new Set(badges)]).toEqual(['Yellow: Wind 12 mph']);
});

test('a Red reaches the screen within 80 ms, though other replies hang', async () => {
  const { world, onScreen } = await opened();
  world.latency = ({ part }) => (part === 'grid' ? 200 : 9_000);
  world.start({ weather: () => ({ gustMph: 30 }) });
  await world.pass(279);
  expect(onScreen()).toBe(GREEN);
  await world.pass(1);
  expect(onScreen()).toBe('Red: Gusts 30 mph');
});

test.each([
  ['a move', (world) => world.moveTo(INLAND.place)],
  ['going offline', (world) => world.controller.setOnline(false)],
])('%s during a reload is not held back', async (_name, act) => {
  const { world, copy } = await opened();
  world.start();
  await world.pass(100);
  act(world);
  expect(copy.getState()).toBe(world.state());
});

test('tides and water wait for the verdict to be drawn', async () => {
  const { world } = await opened({ untilDrawn: () => new Promise((resolve) => setTimeout(resolve, 50)) });
  expect(world.otherRequests[0].sentAt - world.shownAt).toBe(50);
});

test('a reload that brings nothing new gives the screen nothing to draw until it ends', async () => {
  const { world } = await opened();
  const { outlook } = world.view();
  world.start();
  await world.pass(100);
  expect(world.view().outlook).toBe(outlook);
});
