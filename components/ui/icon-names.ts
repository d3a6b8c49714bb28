import type MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { SFSymbol } from "expo-symbols";

import type { ColorToken } from "@/constants/palette";

interface PlatformIconNames {
  ios: SFSymbol;
  material: keyof typeof MaterialIcons.glyphMap;
}

export const ICON_NAMES = {
  add: { ios: "plus", material: "add" },
  archive: { ios: "archivebox", material: "archive" },
  autoPace: { ios: "timer", material: "av-timer" },
  bell: { ios: "bell.fill", material: "notifications" },
  calendar: { ios: "calendar", material: "calendar-month" },
  check: { ios: "checkmark", material: "check" },
  checkCircle: { ios: "checkmark.circle.fill", material: "check-circle" },
  chevronDown: { ios: "chevron.down", material: "expand-more" },
  chevronLeft: { ios: "chevron.left", material: "chevron-left" },
  chevronRight: { ios: "chevron.right", material: "chevron-right" },
  chevronUp: { ios: "chevron.up", material: "expand-less" },
  circle: { ios: "circle", material: "radio-button-unchecked" },
  clock: { ios: "clock", material: "schedule" },
  close: { ios: "xmark", material: "close" },
  delete: { ios: "trash", material: "delete-outline" },
  dragHandle: { ios: "line.3.horizontal", material: "drag-indicator" },
  earbuds: { ios: "headphones", material: "headphones" },
  edit: { ios: "pencil", material: "edit" },
  export: { ios: "square.and.arrow.up", material: "ios-share" },
  haptics: { ios: "iphone.radiowaves.left.and.right", material: "vibration" },
  history: { ios: "clock.arrow.circlepath", material: "history" },
  info: { ios: "info.circle", material: "info-outline" },
  insights: { ios: "chart.line.uptrend.xyaxis", material: "insights" },
  keyboard: { ios: "keyboard", material: "keyboard" },
  location: { ios: "mappin.and.ellipse", material: "place" },
  mantra: { ios: "circle.dotted", material: "blur-circular" },
  microphone: { ios: "mic.fill", material: "mic" },
  pause: { ios: "pause.fill", material: "pause" },
  phone: { ios: "iphone", material: "smartphone" },
  play: { ios: "play.fill", material: "play-arrow" },
  practice: { ios: "figure.mind.and.body", material: "self-improvement" },
  reading: { ios: "book", material: "menu-book" },
  restart: { ios: "arrow.counterclockwise", material: "replay" },
  restore: { ios: "square.and.arrow.down", material: "settings-backup-restore" },
  routine: { ios: "list.bullet", material: "playlist-play" },
  screenOff: { ios: "moon.fill", material: "bedtime" },
  search: { ios: "magnifyingglass", material: "search" },
  settings: { ios: "gearshape.fill", material: "settings" },
  skip: { ios: "forward.end.fill", material: "skip-next" },
  sound: { ios: "metronome", material: "music-note" },
  sparkles: { ios: "sparkles", material: "auto-awesome" },
  stop: { ios: "stop.fill", material: "stop" },
  streak: { ios: "flame.fill", material: "local-fire-department" },
  today: { ios: "sun.horizon.fill", material: "wb-twilight" },
  undo: { ios: "arrow.uturn.backward", material: "undo" },
  voiceLoop: { ios: "waveform", material: "graphic-eq" },
  volume: { ios: "speaker.wave.2.fill", material: "volume-up" },
  vow: { ios: "flag.fill", material: "flag" },
  warning: { ios: "exclamationmark.triangle.fill", material: "warning-amber" },
  widget: { ios: "square.grid.2x2", material: "widgets" },
} satisfies Record<string, PlatformIconNames>;

export type IconName = keyof typeof ICON_NAMES;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}
