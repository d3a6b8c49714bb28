import { useEffect, useState } from "react";

import { useServices } from "./useServices";

/** Resolves a recording. `uri` is null while it loads, and when there is none or it is missing. */
export function useRecordingUri(fileName: string | null): {
  uri: string | null;
  isMissing: boolean;
} {
  const { recordings, notices } = useServices();
  const [result, setResult] = useState<{ fileName: string; uri: string | null }>();
  useEffect(() => {
    if (fileName === null) return;
    recordings.getUri(fileName).then((uri) => setResult({ fileName, uri }), notices.reportError);
  }, [fileName, recordings, notices]);

  if (result?.fileName !== fileName) return { uri: null, isMissing: false };
  return { uri: result.uri, isMissing: result.uri === null };
}
