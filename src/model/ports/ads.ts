export type AdLoad = { ok: true } | { ok: false; code: string };

/** One App Open ad. The provider's library does not start before `load`. */
export interface AdProvider {
  /** Gives the provider the owner's answer, and only then asks for an ad. */
  load(consent: 'granted' | 'denied'): Promise<AdLoad>;
  /** Shows what was loaded, and resolves once it is dismissed or could not be shown. */
  show(): Promise<void>;
}

export interface AdPorts {
  /** A build without ads has none. */
  ads?: AdProvider;
}
