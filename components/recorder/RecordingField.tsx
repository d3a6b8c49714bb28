import { useEffect, useState, type ReactElement } from "react";

import { ListGroup, ListRow } from "@/components/ui";
import { useRecordingUri } from "@/hooks/useRecordingUri";
import { useServices } from "@/hooks/useServices";

import { PlayButton } from "./PlayButton";
import { RecorderSheet } from "./RecorderSheet";

interface RecordingFieldProps {
  fileName: string | null;
  onChange: (fileName: string | null) => void;
}

/** A new take replaces the mantra's recording only when the surrounding form is saved. */
export function RecordingField({ fileName, onChange }: RecordingFieldProps): ReactElement {
  const { recordings } = useServices();
  const { isMissing } = useRecordingUri(fileName);
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);
  useEffect(() => () => void recordings.releaseDrafts(), [recordings]);

  function handleSave(newFileName: string): void {
    onChange(newFileName);
    setIsRecorderOpen(false);
  }

  return (
    <>
      <ListGroup
        title="Your voice"
        footer="The counter can loop your recording and count each playback."
      >
        {fileName !== null && (
          <ListRow
            icon={isMissing ? "warning" : "voiceLoop"}
            title={isMissing ? "Recording not found" : "Your recording"}
            accessory={!isRecorderOpen && <PlayButton fileName={fileName} />}
          />
        )}
        <ListRow
          icon="microphone"
          title={fileName === null ? "Record this mantra" : "Record again"}
          onPress={() => setIsRecorderOpen(true)}
        />
        {fileName !== null && (
          <ListRow
            icon="delete"
            title="Remove recording"
            isDestructive
            accessory={null}
            onPress={() => onChange(null)}
          />
        )}
      </ListGroup>
      {isRecorderOpen && (
        <RecorderSheet onSave={handleSave} onClose={() => setIsRecorderOpen(false)} />
      )}
    </>
  );
}
