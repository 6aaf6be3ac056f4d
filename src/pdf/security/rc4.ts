/** Returns a function that encrypts or decrypts consecutive chunks of one message with RC4. */
export function createRc4(key: Uint8Array): (input: Uint8Array) => Uint8Array {
  const state = new Uint8Array(256);
  for (let index = 0; index < 256; index++) state[index] = index;
  for (let index = 0, swapIndex = 0; index < 256; index++) {
    const value = state[index]!;
    swapIndex = (swapIndex + value + key[index % key.length]!) & 0xff;
    state[index] = state[swapIndex]!;
    state[swapIndex] = value;
  }

  let i = 0;
  let j = 0;
  return (input) => {
    const { length } = input;
    const output = new Uint8Array(length);
    for (let index = 0; index < length; index++) {
      i = (i + 1) & 0xff;
      const first = state[i]!;
      j = (j + first) & 0xff;
      const second = state[j]!;
      state[i] = second;
      state[j] = first;
      output[index] = input[index]! ^ state[(first + second) & 0xff]!;
    }
    return output;
  };
}
