import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);

// Its native module does not exist in Jest. Tests of the audio adapter supply their own mock.
jest.mock("expo-audio", () => ({ RecordingPresets: {} }));
