/** A tap on the media notification opens a track-player URL; the app stays on its current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.startsWith("trackplayer://")) return path;
  return initial ? "/" : null;
}
