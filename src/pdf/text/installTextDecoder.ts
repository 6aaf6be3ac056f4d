// fontkit constructs an ASCII decoder on import and for each table tag, but Expo's TextDecoder
// accepts only the label of UTF-8, of which ASCII is a subset.
globalThis.TextDecoder = class extends TextDecoder {
  constructor(label?: string, options?: TextDecoderOptions) {
    super(label === 'ascii' ? 'utf-8' : label, options);
  }
};
