export function HighlightPanel(): null {
  return null;
}
