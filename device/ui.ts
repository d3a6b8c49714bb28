import type { ComponentType } from "react";

export interface DateTimeInputProps {
  mode: "date" | "time";
  /** Accessible name of the input. */
  label: string;
  value: Date;
  /** `value` in the app's own format, for inputs that draw a button. */
  displayValue: string;
  minimumDate?: Date;
  maximumDate?: Date;
  colors: { text: string; fill: string; tint: string };
  onChange: (value: Date) => void;
}

export interface KeyCaptureProps {
  /** Called for Enter and Space from a hardware keyboard or a clicker. */
  onKey: () => void;
}

/** The parts of the interface that an entry point supplies. */
export interface DeviceUi {
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Invisible; receives keys while it is mounted. */
  KeyCapture: ComponentType<KeyCaptureProps>;
  /** Text scale on top of the platform's. 1 on phones, where the system scales text. */
  textScale: number;
}
