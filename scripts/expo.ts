import { execSync } from "node:child_process";

/** Runs Expo's CLI offline, and shows its output only if it fails. */
export function expo(command: string): void {
  execSync(`npm run --silent expo -- ${command}`, {
    stdio: "pipe",
    encoding: "utf8",
    maxBuffer: Infinity,
  });
}
