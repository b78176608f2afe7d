import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "../files";

export const files: Files = {
  share: async (name, text) => {
    // The sheet can answer while it is still open, so a file stays until the next one, or until iOS clears the cache.
    const folder = new Directory(Paths.cache, "shared");
    if (folder.exists) folder.delete();
    const file = new File(folder, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri);
  },

  choose: async () => {
    // Any type, since mail and messages rename files.
    const [chosen] = (await getDocumentAsync()).assets ?? [];
    return chosen ? new File(chosen.uri) : null;
  },
};

/*
The share sheet and the Files picker.
*/
