export interface Links {
  openInBrowser(url: string): Promise<void>;
  /** Opens this app's page in the phone's Settings. */
  openPhoneSettings(): Promise<void>;
}
