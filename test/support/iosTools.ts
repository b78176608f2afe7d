import { execFile } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, realpathSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

export const ROOT = join(__dirname, "../..");

/** Bundling with an empty cache takes minutes on a small machine. */
export const BUILD_TIMEOUT = 20 * 60_000;

/** A folder outside the checkout, removed after the file's tests. */
export const scratchFolder = () => {
  const folder = realpathSync(mkdtempSync(join(tmpdir(), "mawqut-")));
  afterAll(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
};

/** Runs a tool as a terminal would, without Jest's marks on the environment, and answers what it printed. */
export const run = async (tool, args, cwd = ROOT) => {
  const offline = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", CI: "1" };
  const env = { ...process.env, ...offline, NODE_ENV: undefined, JEST_WORKER_ID: undefined };
  return (await promisify(execFile)(join(ROOT, "node_modules", tool), args, { cwd, env })).stdout;
};

export const read = (...path) => readFileSync(join(...path), "utf8");

export const filesIn = (folder, ending) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => name.endsWith(ending))
    .map((name) => join(folder, name));

export const swiftIn = (folder) =>
  filesIn(folder, ".swift")
    .map((file) => read(file))
    .join("\n");

/*
What the checks of the iOS project, bundle and bindings share.
*/
