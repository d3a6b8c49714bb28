import type { ReactElement } from "react";

import { EmblemPanel, AppText, ListGroup, ListRow, Panel, SectionTitle } from "@/components/ui";
import { useServices } from "@/hooks/useServices";

export function About(): ReactElement {
  const { appVersion } = useServices().device.system;
  return (
    <>
      <EmblemPanel emblem="108" title="Smarani" message={`Version ${appVersion}`} />
      <SectionTitle>Privacy</SectionTitle>
      <Panel>
        <AppText>
          Smarani has no account, no ads and never goes online. Your practice stays on this phone
          unless you back it up.
        </AppText>
      </Panel>
      <ListGroup title="Data credits">
        <ListRow
          title="Sun and Moon"
          subtitle="Calculated with Astronomy Engine by Don Cross (MIT licence) and SunCalc by Volodymyr Agafonkin (BSD licence)."
        />
        <ListRow
          title="Cities"
          subtitle="GeoNames, geonames.org (CC BY 4.0), selected and shortened."
        />
        <ListRow
          title="Time zones"
          subtitle="The IANA database, with boundaries from timezone-boundary-builder, © OpenStreetMap contributors (ODbL)."
        />
      </ListGroup>
    </>
  );
}
