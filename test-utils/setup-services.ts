import { NOW } from "./time";

beforeEach(() => jest.useFakeTimers({ now: NOW, doNotFake: ["queueMicrotask", "nextTick"] }));
afterEach(() => jest.clearAllTimers());
