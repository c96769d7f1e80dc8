import { EXCHANGE_ACCOUNT_PHRASES } from './exchange';

/** Bank interest is the one kind of non-taxable credit that needs no confirmation. */
export const INTEREST_PHRASES = ['відсот(ок|к(и|ів|ами))|процент(и|ів|ы|ов)?|проц|interest'];

export const FEE_PHRASES = [
  'коміс*|комисс*|ком|винагор* банк*|fees?|(bank )?charges|commission|плата|пен[яі]|штраф*',
  ...INTEREST_PHRASES,
];

/** Counterparty names without the word «банк» under which a bank posts its own operations. */
export const BANK_PHRASES = [
  'акб|аб південний|пумб|pumb|fuib|райф*|raiffeisen|аваль|приват|privat|ощад|mono|monobank|моно|укрсиб|агріколь|agricole|sense|otp|отп',
  ...EXCHANGE_ACCOUNT_PHRASES,
];
