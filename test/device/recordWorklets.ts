import { readFileSync } from 'node:fs';
import * as reanimated from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface Worklet {
  __closure: Record<string, unknown>;
  __initData: { code: string; location: string };
}

/** Some of these are worklets only in the libraries' builds for the phone. */
const LIBRARY_FUNCTIONS = new Set<unknown>([scheduleOnRN, ...Object.values(reanimated)]);

const worklets: Worklet[] = [];

// Babel's worklet plugin assigns this property to each worklet that it creates.
// eslint-disable-next-line no-extend-native
Object.defineProperty(Function.prototype, '__initData', {
  set(this: Worklet, value: Worklet['__initData']) {
    Object.defineProperty(this, '__initData', { value });
    if (value.location && !value.location.includes('node_modules')) worklets.push(this);
  },
});

function isPlainFunction(value: unknown): boolean {
  return (
    typeof value === 'function' && !('__workletHash' in value) && !LIBRARY_FUNCTIONS.has(value)
  );
}

/** The plugin also compiles the callbacks of a gesture that runs on the JavaScript thread. */
function hasJavaScriptGesture(sourcePath: string): boolean {
  return readFileSync(sourcePath, 'utf8').includes('.runOnJS(true)');
}

/**
 * Returns the plain functions that the app's worklets call, for the worklets created since the last
 * call. Such a call works in a browser and under Jest, and crashes on a phone's UI thread.
 */
export function takeNonWorkletCalls(): string[] {
  return worklets.splice(0).flatMap(({ __closure, __initData: { code, location } }) =>
    Object.keys(__closure)
      .filter((name) => isPlainFunction(__closure[name]) && code.includes(`${name}(`))
      .filter(() => !hasJavaScriptGesture(location))
      .map((name) => `${location}: ${name}`),
  );
}
