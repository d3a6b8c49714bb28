import { withDangerousMod, XML, type ConfigPlugin } from "expo/config-plugins";
import path from "node:path";

/** Removes network access from release builds only; debug builds need it to reach Metro. */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const manifestPath = path.join(
        modConfig.modRequest.platformProjectRoot,
        "app/src/release/AndroidManifest.xml",
      );
      await XML.writeXMLAsync({
        path: manifestPath,
        xml: {
          manifest: {
            $: {
              "xmlns:android": "http://schemas.android.com/apk/res/android",
              "xmlns:tools": "http://schemas.android.com/tools",
            },
            "uses-permission": [
              { $: { "android:name": "android.permission.INTERNET", "tools:node": "remove" } },
            ],
          },
        },
      });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
