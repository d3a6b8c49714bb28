import { useRouter } from "expo-router";
import { useDeferredValue, useMemo, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { Button, EmptyState, ListGroup, ModalScreen, RadioRow, TextField } from "@/components/ui";
import { SPACING } from "@/constants/layout";
import { MAX_NAME_LENGTH } from "@/constants/limits";
import { useAction } from "@/hooks/useAction";
import { useContentPadding } from "@/hooks/useContentPadding";
import { useEnvironment } from "@/hooks/useEnvironment";
import { useGoBack } from "@/hooks/useGoBack";
import { useLocation } from "@/hooks/useLocation";
import type { Location } from "@/services/locations";
import { listSuggestedCities, searchCities } from "@/services/locations/search";

export function LocationPicker(): ReactElement {
  const router = useRouter();
  const goBack = useGoBack("/calendar");
  const runAction = useAction();
  const { paddingHorizontal, paddingBottom } = useContentPadding();
  const { timeZone } = useEnvironment();
  const { location: activeLocation, saveLocation } = useLocation();
  const [text, setText] = useState("");
  const query = useDeferredValue(text.trim());
  const cities = useMemo(
    () => (query === "" ? listSuggestedCities(timeZone) : searchCities(query)),
    [query, timeZone],
  );

  function selectLocation(location: Location): void {
    if (runAction(() => saveLocation(location))) goBack();
  }

  return (
    <ModalScreen title="Your place">
      <View style={{ paddingHorizontal }}>
        <TextField
          label="Search for a city or town"
          placeholder="Varanasi, Leicester, Edison"
          value={text}
          onChangeText={setText}
          maxLength={MAX_NAME_LENGTH}
          autoCorrect={false}
          returnKeyType="search"
          clearButtonMode="while-editing"
        />
      </View>
      <KeyboardAwareScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal, paddingBottom }]}
      >
        <Button
          label="Enter coordinates"
          icon="location"
          variant="tinted"
          isCompact
          onPress={() => router.replace("/edit/coordinates")}
        />
        {cities.length === 0 ? (
          <EmptyState
            icon="search"
            title="No place found"
            message="Try its English spelling or the nearest large town, or enter your coordinates."
          />
        ) : (
          <ListGroup title={query === "" ? "Suggestions" : "Results"}>
            {cities.map(({ id, region, location }) => (
              <RadioRow
                key={id}
                isSelected={
                  location.lat === activeLocation.lat && location.lon === activeLocation.lon
                }
                title={location.label}
                subtitle={region}
                onPress={() => selectLocation(location)}
              />
            ))}
          </ListGroup>
        )}
      </KeyboardAwareScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.md },
});
