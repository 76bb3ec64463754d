import { spawn } from "node:child_process";
import { expect, test } from "./support/test";

test("data survives a reload, a sample day loads, and Reset returns to setup", async ({
  gate,
  page,
}) => {
  await gate.open();
  await gate.checkIn("B1234XY");
  await page.reload();
  await expect(gate.row("B1234XY no. 0001")).toBeVisible();
  await page.getByRole("button", { name: "Load a sample day" }).click();
  await expect(gate.text("129 on site")).toBeVisible();
  await page.getByRole("button", { name: "Reset" }).click();
  await expect(gate.field("Site name")).toHaveValue("");
});

test("a second tab says why it waits, and starts once the first is closed", async ({
  gate,
  page,
  context,
}) => {
  await gate.open();
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByText("open in another tab")).toBeVisible();
  await page.close();
  await expect(second.getByLabel("Plate number")).toBeVisible();
});

test("on a narrow window the printer is behind a button", async ({ gate, page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await gate.open();
  await gate.checkIn("B1234XY");
  await expect(gate.slips).toBeHidden();
  await page.getByRole("button", { name: "Workbench" }).click();
  await gate.scan("B1234XY");
  await gate.collect();
});

test("a link to a missing ticket says so and leads back", async ({ gate, page }) => {
  await gate.open();
  await page.goto("/session/missing");
  await expect(gate.text("no longer on this phone")).toBeVisible();
  await gate.button("Back").click();
  await expect(gate.heading("Check-in")).toBeVisible();
});

test.describe("npm run dev", () => {
  test.use({
    baseURL: [
      async ({ baseURL }, provide) => {
        const port = Number(new URL(baseURL).port) + 1;
        const server = spawn("npm", ["run", "dev", "--", "--port", String(port)], {
          detached: true,
        });
        let printed = "";
        server.stdout.on("data", (text) => (printed += text));
        server.stderr.on("data", (text) => (printed += text));
        try {
          await expect
            .poll(() => printed, { timeout: 120_000 })
            .toContain(`http://localhost:${port}`);
          await provide(`http://localhost:${port}`);
        } finally {
          process.kill(-server.pid);
        }
      },
      { scope: "test" },
    ],
  });
  test.describe.configure({ timeout: 600_000 });

  // Only a development build reports React's warnings.
  test("prints its address and serves every screen without a console error", async ({ gate }) => {
    await gate.install();
    await gate.setUp();
    await gate.checkIn("B1234XY");
    await gate.moveClock(150);
    await gate.scan("B1234XY");
    await gate.button("More actions").click();
    await gate.row("Show QR").click();
    await gate.button("Done").click();
    await gate.collect();
    await gate.button("Next vehicle").click();
    await gate.editTariff("Car", { "First fee": "6000" });
    await gate.tab("On site");
    await gate.tab("Reports");
    await expect(gate.text("Rp 4.000").first()).toBeVisible();
  });
});
