import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { Files } from "../files";

export const files: Files = {
  share: async (name, text) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    try {
      file.write(text);
      await shareAsync(file.uri);
    } finally {
      if (file.exists) file.delete();
    }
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
