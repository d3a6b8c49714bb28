import { act, renderRouter } from "expo-router/testing-library";

import { NativeDateTimeInput } from "@/device/native/NativeDateTimeInput";
import { NativeKeyCapture } from "@/device/native/NativeKeyCapture";
import { DeviceUiContext, ServicesContext } from "@/providers/contexts";

import type { App } from "./app";

const PHONE_UI = { DateTimeInput: NativeDateTimeInput, KeyCapture: NativeKeyCapture, textScale: 1 };

/** Renders the real routes with React Native's components and the phone's inputs. */
export async function renderApp(app: App, initialUrl: string) {
  renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => (
      <DeviceUiContext value={PHONE_UI}>
        <ServicesContext value={app}>{children}</ServicesContext>
      </DeviceUiContext>
    ),
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return app;
}
