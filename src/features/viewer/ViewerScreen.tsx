// PLACEHOLDER for viewer
export function ViewerScreen() {
  return null;
}
