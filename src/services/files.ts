export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}

export interface Files {
  /** Offers a JSON file through the share sheet. */
  save(fileName: string, text: string): Promise<void>;
  /** Resolves undefined when the user backs out. */
  pick(): Promise<PickedFile | undefined>;
}
