// scripts/buildWebViews.ts inlines an imported WebAssembly module as bytes.
declare module '*.wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}
