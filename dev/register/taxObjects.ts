import { assertRule } from './rejection';

export interface Cashier {
  taxId: string;
  ownerName: string;
}

const POINTS_OF_SALE = [
  { Name: 'Кав’ярня «Ґанок»', Address: 'м. Київ, вул. Вигадана, 1' },
  { Name: 'Кіоск «Ґанок у парку»', Address: 'м. Київ, просп. Умовний, 24' },
];

/** The seller of `test/fixtures/fiscal`. */
const FIXTURE_SELLER = { taxId: '9999900013', numberPrefix: '499999990' };

/** Every key owner has one register at each of two invented points of sale. */
function listRegisterNumbers(taxId: string): string[] {
  const prefix = taxId === FIXTURE_SELLER.taxId ? FIXTURE_SELLER.numberPrefix : `4${taxId.slice(-8)}`;
  return POINTS_OF_SALE.map((_, index) => `${prefix}${index + 1}`);
}

export function listTaxObjects({ taxId, ownerName }: Cashier, isVatPayer: boolean) {
  return listRegisterNumbers(taxId).map((fiscalNumber, index) => ({
    ...POINTS_OF_SALE[index],
    Tin: taxId,
    Ipn: isVatPayer ? taxId : null,
    OrgName: `ФОП ${ownerName}`,
    TransactionsRegistrars: [{ NumFiscal: Number(fiscalNumber), NumLocal: 1, Name: 'Каса 1', Closed: false }],
  }));
}

export function assertRegisterAccess({ taxId }: Cashier, fiscalNumber: string): void {
  assertRule(/^4\d{9}$/.test(fiscalNumber), 'TransactionsRegistrarAbsent', 'ПРРО не зареєстрований');
  assertRule(
    listRegisterNumbers(taxId).includes(fiscalNumber),
    'OperatorAccessToTransactionsRegistrarNotGranted',
    'Касир не має доступу до ПРРО',
  );
}
