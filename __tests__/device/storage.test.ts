import { createMMKV, type MMKV } from "react-native-mmkv";

import { openStorage } from "@/device/native/storage";

jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

function openJournalWith(instance: Partial<MMKV>) {
  jest.mocked(createMMKV).mockReturnValue(instance as MMKV);
  return openStorage().journal;
}

test.each(["journal", "history"])("the %s instance recovers from corruption", (id) => {
  openStorage();
  expect(createMMKV).toHaveBeenCalledWith({ id, recoveryStrategy: "recover-on-error" });
});

test("a removal that MMKV could not write throws", () => {
  expect(() =>
    openJournalWith({ remove: () => false, contains: () => true }).remove("key"),
  ).toThrow("failed to remove");
});

test("removing an absent key succeeds", () => {
  expect(() =>
    openJournalWith({ remove: () => false, contains: () => false }).remove("key"),
  ).not.toThrow();
});
