/** Payment processors put their own name before the shop's, as in `SQ *CORNER CAFE`. */
const processor =
  /^(SQ|TST|PAYPAL|PP|SP|CKO|ZETTLE_?|SUMUP|CLIP|MERPAGO|MERCADOPAGO|GCASH|MAYA|DD|GOOGLE) ?\* ?(?=\S)/i;
/** A store number, an order reference or a phone number, and whatever follows it. */
const reference = /(?<=\S)( ?[#*] ?\S*\d| (STORE |NO\.? ?)?\d[\d-]{2,}\b).*$/;
const initials = /^([^AEIOUY]+|ATM|BDO|BPI|BBVA|UPS|USA|USPS|IKEA|OXXO)$/;
const smallWords = new Set(['OF', 'THE', 'AND', 'DE', 'DEL', 'LA', 'Y', 'NG', 'SA']);

/** Turns a card network's description, such as `MERCURY DRUG #0412 LIPA`, into a name: `Mercury Drug`. */
export function readableMerchant(descriptor: string): string {
  const name = descriptor.replace(processor, '');
  // A name with small letters was written for people already.
  if (name !== name.toUpperCase()) return name;
  return name
    .replace(reference, '')
    .replace(/(\.?)(\p{L}[\p{L}']*)/gu, (whole, dot: string, word: string, at: number) => {
      if (dot && word.length > 1) return whole.toLowerCase();
      if (at > 0 && smallWords.has(word)) return whole.toLowerCase();
      return initials.test(word.normalize('NFD'))
        ? whole
        : dot + word.replace(/(?<=.).+/u, (rest) => rest.toLowerCase());
    });
}
