export interface PickedFile {
  /** In bytes; 0 where the system does not say. */
  size: number;
  text(): Promise<string>;
}

export interface Files {
  /** Hands JSON to the user as a file. */
  share(name: string, json: string): Promise<void>;
  /** Null if the user chose none. */
  pick(): Promise<PickedFile | null>;
}
