import type { Files } from "../../Services/files";
import { phone } from "./state";

export const files: Files = {
  share: async (download, text) => {
    if (phone().storage === "writesFail") throw new Error("Pretend storage: no room for the file");
    const href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
    Object.assign(document.createElement("a"), { href, download }).click();
    URL.revokeObjectURL(href);
  },

  choose: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement("input"), { type: "file" });
      input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
      input.click();
    }),
};

/*
A download in place of the share sheet, and the browser's file chooser in place of Files.
*/
