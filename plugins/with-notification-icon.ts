import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";
import fs from "node:fs/promises";
import path from "node:path";

/** Reminders name the first drawable; the second overrides Media3's default status bar icon. */
const DRAWABLE_NAMES = ["notification_icon", "media3_notification_small_icon"];

/** Copies the 96 px image at `icon` into the Android resources. Notifee has no config plugin. */
const withNotificationIcon: ConfigPlugin<{ icon: string }> = (config, { icon }) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const directory = path.join(platformProjectRoot, "app/src/main/res/drawable-xxxhdpi");
      for (const name of DRAWABLE_NAMES) {
        await fs.cp(path.join(projectRoot, icon), path.join(directory, `${name}.png`));
      }
      return modConfig;
    },
  ]);

export default withNotificationIcon;
