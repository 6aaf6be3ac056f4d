/** Returns the difference between two images of one size, relative to the ink in `expected`. */
export function compareInk(expected: Uint8Array, actual: Uint8Array): number {
  let difference = 0;
  let ink = 0;
  for (let index = 0; index < expected.length; index++) {
    const value = expected[index]!;
    const error = value - actual[index]!;
    difference += error < 0 ? -error : error;
    ink += 255 - value;
  }
  return difference / ink;
}
