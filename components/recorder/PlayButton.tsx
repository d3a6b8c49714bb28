import { useEffect, useState, type ReactElement } from "react";

import { IconButton } from "@/components/ui";
import { useRecordingUri } from "@/hooks/useRecordingUri";
import { useServices } from "@/hooks/useServices";

export function PlayButton({ fileName }: { fileName: string }): ReactElement {
  const { device, notices } = useServices();
  const { uri } = useRecordingUri(fileName);
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying || uri === null) return;
    const player = device.audio.openClip({
      uri,
      sharesMediaSession: false,
      onEnd(outcome) {
        setIsPlaying(false);
        if (outcome === "failed") notices.showError("This recording could not be played");
      },
    });
    player.play().catch(notices.reportError);
    return player.release;
  }, [isPlaying, uri, device, notices]);

  return (
    <IconButton
      icon={isPlaying ? "stop" : "play"}
      label={isPlaying ? "Stop playing" : "Play recording"}
      background="tintWash"
      disabled={uri === null}
      onPress={() => setIsPlaying(!isPlaying)}
    />
  );
}
