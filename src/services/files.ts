export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}

export interface Files {
  /** Offers a JSON file through the share sheet. Resolves false when the user backs out. */
  save(fileName: string, text: string): Promise<boolean>;
  /** Resolves undefined when the user backs out. */
  pick(): Promise<PickedFile | undefined>;
}
