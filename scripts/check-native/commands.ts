import { execFileSync } from 'node:child_process';

/** Runs one of the project's tools without network access and returns its standard output. */
export function runTool(commandArguments: string[], directory = '.'): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: directory,
    encoding: 'utf8',
    maxBuffer: 1 << 28,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
