import { mkdirSync, renameSync } from "node:fs";
import { dirname, relative, resolve } from "node:path";
import { build } from "esbuild";

/**
 * Bundles a script that uses the app's services, so that plain Node can run it in a child process.
 * Returns the bundle's path. Call it from the project's root, as npm scripts do.
 */
export async function bundleForNode(entry: string): Promise<string> {
  const bundle = resolve(".cache", "node", `${relative(".", entry)}.cjs`);
  // Moved into place whole, as another test may be starting the same bundle.
  const draft = `${bundle}.${process.pid}`;
  mkdirSync(dirname(bundle), { recursive: true });
  await build({
    entryPoints: [entry],
    outfile: draft,
    bundle: true,
    platform: "node",
    format: "cjs",
    loader: { ".sql": "text" },
    external: ["better-sqlite3", "esbuild"],
    logLevel: "error",
  });
  renameSync(draft, bundle);
  return bundle;
}
