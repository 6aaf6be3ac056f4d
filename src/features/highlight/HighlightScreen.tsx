// PLACEHOLDER for viewer
export function HighlightScreen() {
  return null;
}
