export interface Sharing {
  copyText(text: string): void;
  /** Opens the share sheet with this platform's store link. */
  shareApp(): Promise<void>;
}
