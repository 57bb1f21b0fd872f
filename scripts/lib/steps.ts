import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, open, readFile } from 'node:fs/promises';
import path from 'node:path';

import PQueue from 'p-queue';

import { QUIET_EXPO, type Settings } from './run';

export type Step = { name: string; command: [program: string, ...args: string[]] };
type Options = { atOnce: number; logFolder: string; settings: Settings; print: (text: string) => void };

// The totals of Jest, Playwright and Node's test runner.
const TOTALS = /^(Tests: .*|\s+\d+ (passed|skipped|flaky).*|ℹ (pass|skipped) \d+)$/gm;

const secondsSince = (start: number): string => `${Math.round((Date.now() - start) / 1000)} s`;

async function runLogged([program, ...args]: Step['command'], logFile: string, settings: Settings): Promise<boolean> {
  const log = await open(logFile, 'w');
  try {
    const env = { ...process.env, ...QUIET_EXPO, ...settings };
    const [code] = await once(spawn(program, args, { stdio: ['ignore', log.fd, log.fd], env }), 'exit');
    return code === 0;
  } catch (error) {
    await log.write(String(error));
    return false;
  } finally {
    await log.close();
  }
}

/** Runs every step, and says whether all passed. A pass prints one line, and a failure its whole output at once. */
export async function runSteps(steps: Step[], { atOnce, logFolder, settings, print }: Options): Promise<boolean> {
  const began = Date.now();
  const failed: string[] = [];
  await mkdir(logFolder, { recursive: true });
  print(`Running ${steps.map(({ name }) => name).join(', ')}; ${atOnce} at a time. Output goes to ${logFolder}.`);

  await new PQueue({ concurrency: atOnce }).addAll(
    steps.map(({ name, command }) => async () => {
      const start = Date.now();
      const logFile = path.join(logFolder, `${name}.log`);
      const hasPassed = await runLogged(command, logFile, settings);
      const output = await readFile(logFile, 'utf8');
      if (hasPassed) {
        const totals = (output.match(TOTALS) ?? []).map((line) => line.trim().replace(/\s+/g, ' '));
        print([`passed  ${name}`, secondsSince(start), ...totals].join('  '));
      } else {
        failed.push(`  ${command.join(' ')}  (${logFile})`);
        print(`\n----- ${name} -----\n${output}\nFAILED  ${name}  ${secondsSince(start)}\n`);
      }
    }),
  );

  print(failed.length === 0 ? `\nAll passed in ${secondsSince(began)}.` : `\nFAILED:\n${failed.join('\n')}`);
  return failed.length === 0;
}
