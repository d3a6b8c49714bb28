import type { ReactElement } from "react";

import { FormScreen, FormTextField, Panel } from "@/components/ui";
import { useEditorForm } from "@/hooks/useEditorForm";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useLocation } from "@/hooks/useLocation";
import { locationFormSchema } from "@/services/locations";
import { isListedCity } from "@/services/locations/search";

/** Number pads lack the minus sign and the letters of the hemispheres. */
const COORDINATE_INPUT = {
  keyboardType: "numbers-and-punctuation",
  autoCapitalize: "characters",
  autoCorrect: false,
} as const;

export function CoordinatesEditor(): ReactElement {
  const { timeZone } = useEnvironment();
  const { location, saveLocation } = useLocation();
  const defaultValues = isListedCity(location)
    ? { lat: "", lon: "", tz: timeZone, label: "" }
    : { ...location, lat: String(location.lat), lon: String(location.lon) };
  const { form, screenProps } = useEditorForm(locationFormSchema, defaultValues, saveLocation);
  return (
    <FormScreen title="Coordinates" {...screenProps}>
      <Panel>
        <FormTextField
          control={form.control}
          name="lat"
          label="Latitude"
          hint="Such as 28.61 or 33.87° S"
          {...COORDINATE_INPUT}
        />
        <FormTextField
          control={form.control}
          name="lon"
          label="Longitude"
          hint="Such as 77.21 or 74.41° W"
          {...COORDINATE_INPUT}
        />
        <FormTextField
          control={form.control}
          name="tz"
          label="Time zone"
          hint="Such as Asia/Kolkata, New York or +5:30"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField
          control={form.control}
          name="label"
          label="Name (optional)"
          placeholder="Home"
        />
      </Panel>
    </FormScreen>
  );
}
