import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runSteps } from '../../scripts/lib/steps';

let logFolder;
beforeEach(() => void (logFolder = mkdtempSync(path.join(tmpdir(), 'paddling-steps-'))));
afterEach(() => rmSync(logFolder, { recursive: true }));

const script = (name, code) => ({ name, command: [process.execPath, '--eval', code] });

async function outcomeOf(...steps) {
  const lines = [];
  const hasPassed = await runSteps(steps, { atOnce: 2, logFolder, settings: {}, print: (text) => lines.push(text) });
  return { hasPassed, output: lines.join('\n') };
}

test('steps run side by side, and a pass prints its totals alone', async () => {
  const mark = JSON.stringify(path.join(logFolder, 'mark'));
  const { hasPassed, output } = await outcomeOf(
    script('waits', `setInterval(() => fs.existsSync(${mark}) && process.exit(), 10); setTimeout(process.abort, 5e4)`),
    script('marks', `fs.writeFileSync(${mark}, ''); console.log('chatter\\nTests:    2 skipped, 5 passed')`),
  );
  expect(hasPassed).toBe(true);
  expect(output).toMatch(/passed {2}marks .* Tests: 2 skipped, 5 passed/);
  expect(output).not.toContain('chatter');
});

test.each([
  ['exits with an error', script('bad', 'console.error(6 * 7); process.exit(3)'), '42'],
  ['is killed', script('bad', 'console.log(6 * 7); process.kill(process.pid)'), '42'],
  ['cannot start', { name: 'bad', command: ['./no-such-program'] }, 'ENOENT'],
])('a step that %s fails the run and is named last, and the rest still run', async (_name, bad, said) => {
  const { hasPassed, output } = await outcomeOf(bad, script('one', '0'), script('two', '0'));
  expect(hasPassed).toBe(false);
  expect(output).toMatch(new RegExp(`-- bad -----\\n.*${said}`));
  expect(output).toContain('passed  two');
  expect(output).toMatch(/FAILED:\n.*bad\.log\)$/);
});
