import { getDocumentAsync } from "expo-document-picker";
import { shareAsync } from "expo-sharing";

import type { FileTransfer } from "../files";

export const fileTransfer: FileTransfer = {
  async pickFile() {
    // No type filter: messaging apps and drives report a backup under many types.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
    return assets?.[0].uri ?? null;
  },
  shareArchive: (uri, fileName) =>
    shareAsync(uri, {
      mimeType: "application/zip",
      UTI: "public.zip-archive",
      dialogTitle: fileName,
    }),
};
