import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Camera } from "expo-camera";
import { getLocales } from "expo-localization";
import { openDatabaseAsync } from "expo-sqlite";
import { camera } from "@/device/camera";
import { pickDate } from "@/device/datePicker";
import { phoneLanguage } from "@/device/language";
import { openSqlite } from "@/device/sqlite";

jest.mock("expo-localization", () => ({ getLocales: jest.fn() }));
jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));
jest.mock("@react-native-community/datetimepicker", () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

test.each([
  [{ languageTag: "id-ID", languageCode: "in" }, "id"],
  [{ languageTag: "id", languageCode: "id" }, "id"],
  [{ languageTag: "en-ID", languageCode: "en" }, "en"],
  [{ languageTag: "th-TH", languageCode: "th" }, "en"],
])("a phone set to %j starts in %s", (locale, language) => {
  getLocales.mockReturnValue([locale]);
  expect(phoneLanguage()).toBe(language);
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "askable"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("the camera's answer %j is %s", async (answer, permission) => {
  jest.spyOn(Camera, "requestCameraPermissionsAsync").mockResolvedValue(answer);
  expect(await camera.requestPermission()).toBe(permission);
});

test("the date picker gives the choice, or null when dismissed", async () => {
  const request = { mode: "date", value: new Date(0) };
  DateTimePickerAndroid.open.mockImplementationOnce(({ onValueChange }) =>
    onValueChange({}, new Date(1)),
  );
  DateTimePickerAndroid.open.mockImplementationOnce(({ onDismiss }) => onDismiss());
  expect([await pickDate(request), await pickDate(request)]).toEqual([new Date(1), null]);
});

test("a failed statement is finalized, and its own error is the one reported", async () => {
  const statement = {
    executeForRawResultAsync: jest.fn().mockRejectedValue(new Error("database or disk is full")),
    finalizeAsync: jest.fn().mockRejectedValue(new Error("finalize failed")),
  };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  await expect((await openSqlite()).query("commit", [])).rejects.toThrow("disk is full");
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});
