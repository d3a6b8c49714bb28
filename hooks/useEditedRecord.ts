import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { findRecord, type Data } from "@/services/database";

import { useServices } from "./useServices";

/** Returns the record that the route's `id` names, as it was when the editor opened. */
export function useEditedRecord<Item>(selectTable: (data: Data) => Record<string, Item>): {
  record: Item | undefined;
  isMissing: boolean;
} {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { store } = useServices().database;
  const [record] = useState(() => findRecord(selectTable(store.getState()), id));
  return { record, isMissing: id !== undefined && record === undefined };
}
