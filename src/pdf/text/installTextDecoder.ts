import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// fontkit constructs an ASCII decoder on import, and Expo's TextDecoder accepts only UTF-8.
globalThis.TextDecoder = TextDecoder;
