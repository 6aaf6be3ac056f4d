// Metro turns an imported asset into a numeric module id.
declare module '*.html' {
  const assetId: number;
  export default assetId;
}

declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
