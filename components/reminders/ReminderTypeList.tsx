import type { ReactElement } from "react";

import { ListGroup, SwitchRow } from "@/components/ui";
import { useSetting, useUpdateSettings } from "@/hooks/useSettings";
import { OBSERVANCE_TYPES, type ObservanceType } from "@/services/panchanga";

const DESCRIPTIONS: Record<ObservanceType, string> = {
  Eclipse: "When one can be seen from your place",
  Festival: "Diwali, Maha Shivaratri, Navratri and more",
  Ekadashi: "Vishnu’s fast, twice a month",
  Sankranti: "The Sun enters a sign, once a month",
  Purnima: "The full moon",
  Amavasya: "The new moon",
  Pradosha: "Shiva’s evening, twice a month",
  Sankashti: "Ganesha’s fast, once a month",
  "Masik Shivaratri": "Shiva’s night, once a month",
  "Guru Pushya": "A few Thursdays a year",
  "Ravi Pushya": "A few Sundays a year",
  "Amrita Siddhi": "About two days a month",
  "Sarvartha Siddhi": "About ten days a month",
};

export function ReminderTypeList(): ReactElement {
  const mutedReminderTypes = useSetting("mutedReminderTypes");
  const updateSettings = useUpdateSettings();

  function setTypeEnabled(type: ObservanceType, isEnabled: boolean): void {
    const otherTypes = mutedReminderTypes.filter((mutedType) => mutedType !== type);
    updateSettings({ mutedReminderTypes: isEnabled ? otherTypes : [...otherTypes, type] });
  }

  return (
    <ListGroup footer="Whatever falls on the same day shares one reminder.">
      {OBSERVANCE_TYPES.map((type) => (
        <SwitchRow
          key={type}
          title={type}
          subtitle={DESCRIPTIONS[type]}
          isOn={!mutedReminderTypes.includes(type)}
          onChange={(isOn) => setTypeEnabled(type, isOn)}
        />
      ))}
    </ListGroup>
  );
}
