import { type Claim, type Context, STRENGTH } from './claims';
import { placeOn, type SheetFacts } from './sheetFacts';

const PASSES_OVER_A_ZONE = 3;

export function zoneClaims(source: SheetFacts, { sheets }: Context): Claim[] {
  return source.zones.map(({ expiry: date, checked, tokens }) => {
    const isPrinted = sheets.some(({ dates }) =>
      dates.some(({ readings }) => readings.some((reading) => reading.date === date)),
    );
    const others = sheets.flatMap((other) => (other === source ? [] : other.zones));
    const isReadAgain = others.some((zone) => zone.expiry === date);
    // With a character lost or added, one misreading in ten agrees with its check digit.
    const isUndisputed =
      tokens[0]!.confidence >= 0.9 ||
      (sheets.length >= PASSES_OVER_A_ZONE &&
        others.every((zone) => zone.checked === 'neither' || zone.expiry === date));
    const isLegible =
      isPrinted || (checked === 'both' && isUndisputed) || (checked !== 'neither' && isReadAgain);
    return {
      date,
      place: placeOn(source, tokens),
      strength: isLegible ? STRENGTH.zone : STRENGTH.possible,
      isLegible,
      source,
    };
  });
}
