import { statSync } from "node:fs";
import { join } from "node:path";

import { filesIn, run } from "./iosTools";

/** Exports the iPhone's JavaScript to this folder, and gives its path. */
export const exportBundle = async (out) => {
  const options = ["--no-bytecode", "--source-maps", "--dump-assetmap", `--output-dir=${out}`];
  await run(".bin/expo", ["export", "--platform=ios", ...options]);
  return filesIn(out, ".js")[0];
};

/** In bytes, with the debug information that Xcode leaves in. */
export const bytecodeSize = async (bundle, out) => {
  const hermesc = `hermes-compiler/hermesc/${process.platform === "darwin" ? "osx" : "linux64"}-bin/hermesc`;
  await run(hermesc, ["-emit-binary", "-O", "-w", "-out", join(out, "main.hbc"), bundle]);
  return statSync(join(out, "main.hbc")).size;
};
