/** Where the euro is the everyday currency. */
export const euroCountries = `AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK
  AD MC ME SM VA XK AX BL GF GP MF MQ PM RE YT`.split(/\s+/);

/** The IBAN prefixes that SEPA reaches, as listed by schwifty in December 2026. */
export const sepaCountries: ReadonlySet<string> = new Set(
  `AD AL AT BE BG CH CY CZ DE DK EE ES FI FR GB GI GR HR HU IE IS
   IT LI LT LU LV MC MD ME MK MT NL NO PL PT RO RS SE SI SK SM VA`.split(/\s+/),
);
