export interface ChosenFile {
  /** In bytes, known before it is read. */
  size: number;
  text(): Promise<string>;
}

export interface Files {
  /** Offers a text file through the share sheet, and resolves once that closes. iOS does not say whether it was kept. */
  share(name: string, text: string): Promise<void>;
  /** Shows the system's file picker. Null when cancelled. */
  choose(): Promise<ChosenFile | null>;
}

/*
Files that leave and enter the app: its backups.
*/
