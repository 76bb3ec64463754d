import { execSync } from "node:child_process";
import { randomBytes } from "node:crypto";
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { BackHandler } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import { Providers } from "@/components/shell/Providers";
import { camera } from "@/device/camera";
import { PALETTES } from "@/theme/tokens";
import { slipText } from "../../dev/printer/paper";
import { scanSlip } from "../../dev/printer/scanSlip";
import { createVirtualPrinter } from "../../dev/printer/virtualPrinter";
import { nodeSqlite } from "../support/nodeSqlite";

const css = execSync("npx tailwindcss --input src/theme/global.css", {
  env: { ...process.env, NATIVEWIND_OS: "android" },
  stdio: "pipe",
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(600));

async function press(name, role = "button") {
  await screen.findByRole(role, { name });
  await settle();
  fireEvent.press(screen.getByRole(role, { name }));
  await settle();
}

test("the whole job runs on React Native's own components and NativeWind's native styles", async () => {
  const complaints = [
    jest.spyOn(console, "error"),
    jest.spyOn(console, "warn"),
    jest.spyOn(console, "log"),
  ];
  const backListeners = jest.spyOn(BackHandler, "addEventListener");
  const printer = createVirtualPrinter();
  let minutes = 0;
  const devices = {
    openSqlite: jest.fn(async () => nodeSqlite()),
    now: () => new Date(2026, 2, 12, 14, 20 + minutes),
    randomBytes,
    bluetooth: printer.link,
    camera: { ...camera, checkPermission: async () => "granted" },
    phone: { language: "en", appVersion: "1.0.0", hapticTick: jest.fn(), setKeepAwake: jest.fn() },
  };
  setupAllComponents();
  registerCSS(String(css), { inlineRem: 16 });
  const mount = () =>
    renderRouter("./app", {
      wrapper: ({ children }) => <Providers devices={devices}>{children}</Providers>,
    });

  mount();

  fireEvent.changeText(await screen.findByLabelText("Site name"), "Pasar Minggu");
  for (const step of ["Continue", "Continue", "Save"]) await press(step);

  for (const name of "B1234XY") {
    fireEvent(screen.getByRole("button", { name }), "accessibilityAction", {
      nativeEvent: { actionName: "activate" },
    });
  }
  expect(screen.getByRole("button", { name: "Save & print" })).toHaveStyle({
    minHeight: 56,
    backgroundColor: PALETTES.light.accent,
  });
  expect(screen.getByRole("radio", { name: "Car" })).toHaveStyle({ minHeight: 48, borderWidth: 1 });
  await press("Save & print");
  const [ticket] = printer.slips();
  expect(slipText(ticket)).toContain("B1234XY");

  minutes = 150;
  await press("On site", "tab");
  expect(await screen.findByRole("button", { name: "B1234XY" })).toHaveTextContent(/Rp 4\.000/);
  await press("Exit", "tab");
  fireEvent(screen.UNSAFE_getByProps({ barcodeScannerEnabled: true }), "barcodeScanned", {
    nativeEvent: { type: "qr", data: scanSlip(ticket)[0] },
  });
  await press("More actions");
  await press(/Show QR/);
  await press("Done");
  await press("5.000", "radio");
  await press("Collect & print receipt");
  await waitFor(() => expect(slipText(printer.slips()[1]).join()).toMatch(/Change +Rp 1\.000/));

  act(() => void backListeners.mock.calls.findLast(([, onBack]) => onBack()));
  expect(screen.getByRole("heading", { name: "Exit" })).toBeVisible();
  await press("Reports", "tab");
  await press("Settings", "tab");
  await press(/^Tariffs/);
  await press(/^Car/);
  expect(screen.getByLabelText("First fee")).toHaveDisplayValue("5000");

  // As when Android re-creates the activity.
  screen.unmount();
  mount();
  expect(await screen.findByRole("button", { name: /B1234XY/ })).toBeVisible();
  expect(devices.openSqlite).toHaveBeenCalledTimes(1);
  await settle();
  expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]);
});
