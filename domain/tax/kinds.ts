export const TAX_KINDS = ['singleTax', 'military', 'esv'] as const;

/** An obligation that is settled by a payment. */
export type TaxKind = (typeof TAX_KINDS)[number];

/** An obligation that is settled by a filing. */
export type ReturnKind = 'declaration' | 'employerReturn';

export type ObligationKind = TaxKind | ReturnKind;

export function isTaxKind(kind: ObligationKind): kind is TaxKind {
  return TAX_KINDS.some((taxKind) => taxKind === kind);
}
