beforeEach(() =>
  jest.useFakeTimers({
    now: new Date("2027-01-07T06:00:00+05:30"),
    doNotFake: ["queueMicrotask", "nextTick"],
  }),
);
afterEach(() => jest.clearAllTimers());
