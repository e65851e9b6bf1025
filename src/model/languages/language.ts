import type { Period } from '../calendar';

/**
 * Words or phrases, parted by commas. Case, accents and punctuation don't count, and a final `*`
 * stands for any ending. Where two phrases overlap in a text, the longer one wins.
 */
export type Phrases = string;

/** What a label says of the date that follows it. */
export type DateCue =
  /** The document's last day: "valid until". */
  | 'expiry'
  /** The last day of something, most likely of the document: "end date". */
  | 'end'
  /** The day on which it must be done again: "next inspection". */
  | 'renewal'
  /** The time for which the document holds: "period of insurance". */
  | 'validity'
  | 'until'
  | 'from'
  | 'start'
  | 'purchase'
  | 'issue'
  | 'birth'
  /** A deadline. It is the document's own only after a `renewal`: "next inspection due". */
  | 'due'
  /** Any other date or period: "printed on", "pay period". */
  | 'other';

export type DocumentKind =
  | 'passport'
  | 'identityCard'
  | 'visa'
  | 'residencePermit'
  | 'civilRecord'
  | 'drivingLicence'
  | 'vehicleRegistration'
  | 'vehicleInspection'
  | 'insurance'
  | 'warranty'
  | 'lease'
  | 'contract'
  | 'statement'
  | 'invoice'
  | 'receipt'
  | 'taxForm'
  | 'paymentCard'
  | 'payslip'
  | 'employmentContract'
  | 'badge'
  | 'professionalLicence'
  | 'certificate'
  | 'membership'
  | 'permit'
  | 'healthRecord'
  | 'voucher';

/** All that reading knows of a language. */
export interface Language {
  /** Whether every country that writes it puts the day before the month. */
  alwaysDayFirst: boolean;
  /** Frequent words that no other language here has. */
  commonWords: Phrases;
  /** From January to December, with their short forms. */
  months: Phrases[];
  weekdays: Phrases;
  /** The days of the month that get written in words, from the first on. A slash parts two names. */
  dayNames: Phrases;
  /** What may follow a day's number, as in "1st". */
  ordinalEndings: Phrases;
  /** What may stand between or after a date's parts, as in "1st day of May". */
  dateFillers: Phrases;
  /** The words of a time of day, as in "12:01 a.m. on". */
  clockWords: Phrases;
  /** How a form spells out the order of day and month. */
  dayFirstPatterns: Phrases;
  numbers: Record<number, Phrases>;
  units: Record<Period['unit'], Phrases>;
  /** Lengths of time without a number, by their months: "second anniversary". */
  namedTerms: Record<number, Phrases>;
  dateCues: Record<DateCue, Phrases>;
  /** In a sentence, these say that its date takes the place of an earlier end. */
  extensions: Phrases;
  /** Near a length of time, these say that it is the document's own. */
  termCues: Phrases;
  /** The same, where the document is a warranty. */
  warrantyCues: Phrases;
  /** The cues, of these and of `validity`, that only say how long something lasts: "duration". */
  lengthWords: Phrases;
  /** In a sentence, these say that its dates and lengths of time are about something else. */
  sideMatters: Phrases;
  /** The same, of its lengths of time alone. */
  sideTerms: Phrases;
  neverExpires: Phrases;
  /**
   * What a document calls itself, then the words that are typical of it. Its first name is the one
   * for a suggested title.
   */
  kinds: Record<DocumentKind, [names: Phrases, typical?: Phrases]>;
  labels: {
    /** "Number" and its short forms. */
    number: Phrases;
    /** Beside one of those, what the document's own number is of. */
    ownNumber: Phrases;
    /** The same, of an identity document. Other documents cite such a number too. */
    identityNumber: Phrases;
    /** The same, where the document has no number of its own. */
    relatedNumber: Phrases;
    /** The same, for numbers that never identify a document. */
    foreignNumber: Phrases;
    surname: Phrases;
    givenNames: Phrases;
    holder: Phrases;
    issuer: Phrases;
    /** Labels of fields that aren't read, so that they aren't taken for values. */
    otherField: Phrases;
  };
  honorifics: Phrases;
  /** Words in the name of a company or an authority. */
  organisations: Phrases;
}

/** Enough of a language to read a card or a form in it, though not its prose. */
export interface CardWords {
  /** From January to December, with a slash before each short form. */
  months?: Phrases;
  dateCues: Partial<Language['dateCues']>;
  kinds: Partial<Record<DocumentKind, Phrases>>;
  /** The whole label of the document's number. */
  ownNumber?: Phrases;
}
