import { expect } from "@playwright/test";
import jsQR from "jsqr";
import { FAULT_LABELS } from "../../dev/printer/faults";

export async function setPrinter(gate, label, checked = true) {
  await gate.workbench.locator(".printer-controls details").evaluate((box) => (box.open = true));
  await gate.workbench.getByLabel(label, { exact: true }).setChecked(checked);
}

export const playFault = (gate, fault, on = true) =>
  fault === "off" ? setPrinter(gate, "Printer on", !on) : setPrinter(gate, FAULT_LABELS[fault], on);

export const pill = (gate, status) => gate.button(`Printer: ${status}`);
export const prompt = (gate) => gate.app.getByTestId("reprint-prompt");
export const toast = (gate) =>
  gate.app.getByRole("alert").filter({ hasText: gate.t("common.retry") });

export async function openReady(gate) {
  await gate.open();
  await expect(pill(gate, gate.t("printing.readyStatus"))).toBeVisible();
}

/** Reads the QR in a screenshot of the element, as a camera would see it. */
export async function photographQr(element) {
  const png = (await element.screenshot()).toString("base64");
  const { pixels, width, height } = await element.evaluate(async (_, base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const { width, height } = image;
    const canvas = new OffscreenCanvas(width, height).getContext("2d");
    canvas.drawImage(image, 0, 0);
    return { pixels: canvas.getImageData(0, 0, width, height).data, width, height };
  }, png);
  return jsQR(pixels, width, height)?.data;
}
