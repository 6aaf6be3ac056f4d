// The package's index also loads its RSA, TLS and X.509 code, so single modules are imported.

interface ForgeHashAlgorithm {
  /** The digest takes and returns binary text. */
  create(): { update(text: string): void; digest(): { getBytes(): string } };
}

declare module 'node-forge/lib/md5' {
  const md5: ForgeHashAlgorithm;
  export default md5;
}

declare module 'node-forge/lib/sha256' {
  const sha256: ForgeHashAlgorithm;
  export default sha256;
}

declare module 'node-forge/lib/sha512' {
  const sha512: ForgeHashAlgorithm & { sha384: ForgeHashAlgorithm };
  export default sha512;
}
