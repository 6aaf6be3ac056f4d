/** What the renderer's page offers to its worker. */
export interface PageFunctions {
  /** Resolves to null if the file cannot be read. */
  readFile(uri: string): Promise<ArrayBuffer | null>;
  /** Resolves to null if only the bridge can deliver the file. */
  readFileDirectly(uri: string): Promise<ArrayBuffer | null>;
}
