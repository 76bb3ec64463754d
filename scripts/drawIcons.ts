import { readFileSync } from "node:fs";
import { chromium } from "@playwright/test";
import { PALETTES } from "../src/theme/tokens";
import { chromiumLaunch } from "./chromium";

const { accent, "on-accent": ink } = PALETTES.light;
const whistle = readFileSync("assets/whistle.svg", "utf8");

// Launchers may crop an adaptive icon to the middle 61% of its picture.
const PICTURES = {
  "assets/icon": { size: 1024, mark: "66%", ground: `background:${accent}` },
  "assets/adaptive-icon": { size: 1024, mark: "46%", ground: "" },
  "dev/public/favicon": { size: 64, mark: "80%", ground: `background:${accent}` },
  "assets/splash": { size: 1024, mark: "60%", ground: `background:${accent};border-radius:50%` },
};

async function drawIcons() {
  const browser = await chromium.launch(chromiumLaunch());
  const page = await browser.newPage();
  for (const [name, { size, mark, ground }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<div style="position:fixed;inset:0;display:grid;place-items:center;color:${ink};${ground}">` +
        `<div style="width:${mark}">${whistle}</div></div>`,
    );
    await page.screenshot({ path: `${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
