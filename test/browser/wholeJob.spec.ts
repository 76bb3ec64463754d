import { writeFile } from "node:fs/promises";
import { chromiumLaunch } from "../../scripts/chromium";
import { gateOn } from "./support/gate";
import { expect, test, watchForFaults } from "./support/test";

const [WIDTH, HEIGHT] = [640, 480];

/** A screenshot as a one-frame grey video, which Chromium can play as its camera. */
async function asVideo(page, png) {
  const brightness = await page.evaluate(
    async ([bytes, width, height]) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const frame = new OffscreenCanvas(width, height).getContext("2d");
      // Held a little crooked, as by a rider.
      frame.translate(width / 2, height / 2);
      frame.rotate(0.1);
      frame.drawImage(picture, -picture.width / 2, -picture.height / 2);
      return [...frame.getImageData(0, 0, width, height).data.filter((_, at) => at % 4 === 0)];
    },
    [[...png], WIDTH, HEIGHT],
  );
  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`),
    Buffer.from(brightness),
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}

test("the whole job, with the printed ticket's pixels in the real camera view", async ({
  playwright,
}, testInfo) => {
  const video = testInfo.outputPath("ticket.y4m");
  const browser = await playwright.chromium.launch(
    chromiumLaunch(
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-video-capture=${video}`,
    ),
  );
  try {
    const context = await browser.newContext({ permissions: ["camera"] });
    const faults = watchForFaults(context);
    const page = await context.newPage();
    const gate = gateOn(page);

    await gate.install();
    await gate.setUp();
    await gate.checkIn("b 1234 xy");
    await expect(gate.slips).toHaveText([/0001\s+B1234XY/]);
    await writeFile(video, await asVideo(page, await gate.slips.screenshot()));
    for (const name of ["+1 hour", "+1 hour", "+30 min"])
      await page.getByRole("button", { name }).click();

    await gate.tab("Exit");
    await expect(gate.group("Fee due")).toContainText("Rp 4.000");
    await expect(page.locator("video")).toHaveCount(0);
    await gate.field("Amount received").fill("5000");
    await gate.collect();
    await expect(gate.group("Change")).toHaveText("ChangeRp 1.000");
    await expect(gate.slips.first()).toHaveText(/Change\s+Rp 1\.000/);

    // The ticket is still in front of the lens.
    await gate.button("Next vehicle").click();
    await expect(page.locator("video")).toBeVisible();
    await expect(gate.text("Already exited")).toBeVisible();
    expect(faults).toEqual([]);
  } finally {
    await browser.close();
  }
});
