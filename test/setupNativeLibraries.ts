// Each native library's own Jest set-up.
import "react-native-gesture-handler/jestSetup";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () =>
  jest.requireActual("react-native-worklets/lib/module/mock"),
);
// With Node's Buffer in scope, this library takes Expo's UTF-8-only TextDecoder for Node's.
jest.mock("@exodus/bytes/encoding-lite.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual("@exodus/bytes/encoding-lite.js");
  globalThis.Buffer = Buffer;
  return library;
});
