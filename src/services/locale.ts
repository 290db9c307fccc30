export interface Locale {
  /** The ISO country code of the phone's region setting. */
  countryCode(): string | undefined;
}
