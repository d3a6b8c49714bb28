import { useNavigation } from "expo-router";
import { useEffect } from "react";

/**
 * Calls `listener` when the user leaves the screen. An unmount is not enough: Android can destroy
 * the activity of a locked phone while counting goes on.
 */
export function useBeforeRemove(listener: () => void): void {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener("beforeRemove", listener), [navigation, listener]);
}
