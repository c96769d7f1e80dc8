// The Ukrainian, Russian and English phrases of payment purposes. `createPhrasePattern` defines the syntax.

const CURRENCY_NOUN =
  '(валют*|вал|ів|інвалют*|currency|fx|usd|eur|gbp|pln|chf|cad|дол|долар*|доллар*|євро|евро|фунт*|злот*|франк(ів|и|ов))';
const FOREIGN_CURRENCY = `((ін|іноз*|иностр*|безгот*|кошт*|[ву] сумі|foreign) ){0,3}${CURRENCY_NOUN}`;
const FOREIGN_ACCOUNT = '(доларов*|євров*|валютн*|долларов*|usd|eur) (рахун*|сч[её]т*|account)';
const HOME_ACCOUNT = '(гривнев*|гривен*|uah|hryvnia) (рахун*|сч[её]т*|account)';
/** Any adjective or participle in the genitive, as in `повернення гарантійного платежу`. */
const ADJECTIVE = '*(ого|ої|их|ой|ых)';
const CONTRACT = '(дог*|угод*)';
const LOAN =
  '(позик[аиуо]*|позичк*|позичен* кошт*|мікропозик*|за[её]м|займ[ау]?|(мікро)?кредит(у|ом|а)?|овердрафт*|транш(у|а)? кредит*)';
const LOAN_CONTRACT = `(кредитн* (${CONTRACT}|кошт*|ліні*|ліміт*|средств*|лини*)|кред ${CONTRACT}|${CONTRACT} ((про|надання|безвідс*|безпроц*|поворотн*|беспроц*) ){0,3}${LOAN})`;
const REFUND = '(поверн*|поверта*|повер|пов( ня)?|возвр*)';
const REFUND_CAUSE =
  '(помилк*|надмір*|надлишк*|зайво|невірн*|невикорист*|подвійн*|незарах*|переплат*|ошибоч*|излишн*|неиспольз*|плат* (інстр*|доруч*|докум*)|п [ді]|без (виконан*|исполнен*))';

/** Follows a noun that stands alone, so that `кредит згідно договору` matches and `кредит плюс` does not. */
const NO_FURTHER_NOUN = `(?=$|[.,:;]|\\s[-–—]| ($|(за|по|від|от|на|для|згідно|зг|согласно|відповідно|у|в|з|без|через|of|for|from|to|under|per|ref) ))`;

export const SETTLEMENT_PHRASES = [
  '(інтернет)?[еэ]квайр*|acquiring|cmps|мерчант*|pos термінал*',
  'liqpay|лікпей|wayforpay|вей фор пей|fondy|portmone|портмоне|hutko|tranzzo|ipay|easypay|rozetkapay|розетка пей',
  'novapay|новапей|нова пей|післяплат*|накладен* плат*|прийнят* від населення',
  '(покриття|відшк*) (за|по) (проведен* )?(тран[сз]акц*|операц*)',
];

/** Names what was sold or done, or the document of a sale. */
export const TRADE_PHRASES = [
  'за ((надані|виконані|поставлен*|проданий) )?(товар*|послуг*|робот*|ремонт*|лікуван*|навчан*|услуг*|работ*)|(згідно|зг) (з )?рах*',
  'акт(у|а|ом|ів)?|інвойс*|invoice*|inv|services?|замовлен*|заказ*|накладн*',
  'виручк*|выручк*|виторг*|[ву] (оплату|розстрочку)|споживч*|покуп(ець|ц*)|частинами|(товарн*|комерційн*) кредит*',
  'розробк*|консульт*|підготовк*|супров*|аналіз*|development|consulting|drafting|milestone',
  ...SETTLEMENT_PHRASES,
];

export const SALE_PHRASES = [
  'оплат*|опл|сплат*|(перед|пред|до)о?плат*|аванс*|гонорар*|payment for',
  // Non-repayable aid is income, also when its prefix is typed as a separate word.
  '(без|не) (поворотн*|зворотн*|возвратн*)',
  // A state institution cites an expenditure code, such as `2240;`, when it pays a supplier.
  'кекв|(?<!\\d)(22|31)\\d\\d(?=;)',
  ...TRADE_PHRASES,
];

/** Names a foreign client or the route of their payment, which can arrive under the recipient's own name. */
export const FOREIGN_RECEIPT_PHRASES = [
  'swift|свіфт|розподільч*|контракт*|contract|inc|llc|ltd|gmbh|corp',
  'payoneer|пайонір|(transfer)?wise|paypal|upwork|deel|fiverr',
];

const CONVERSION_PHRASES = [
  `(конвертац*|конверсі*|обмін*|обмен*) ((на|в|у) )?(${FOREIGN_CURRENCY}|гривн*)`,
  `конвертаці[яї]( кошт*|${NO_FURTHER_NOUN})|конверсійн* операц*|валютно обмінн*|валютообмінн*|у?мвру?|міжбанку?|міжбанківськ* (валютн* )?ринк*`,
  '(currency|fx) (exchange|conversion)|(spot|спот) (usd|eur|gbp|pln|chf|cad)',
  `купівл* продаж* ${FOREIGN_CURRENCY}`,
];
const CURRENCY_SALE_PHRASES = [
  ...CONVERSION_PHRASES,
  `((виручк*|выручк*) (від|от) )?(продаж*|продан*|прод|sale of) ${FOREIGN_CURRENCY}`,
  '(currency|fx) sale|^продаж uah',
];
const CURRENCY_PURCHASE_PHRASES = [
  ...CONVERSION_PHRASES,
  `(купівл*|куплен*|придбан*|purchase of) ${FOREIGN_CURRENCY}`,
  'валют* (куплен*|придбан*)|покупк* (иностр* )?валют*|(currency|fx) purchase',
];

/** A sale can only credit hryvnias or debit foreign currency, and a purchase the reverse. */
export const EXCHANGE_PHRASES = {
  homeCredit: [...CURRENCY_SALE_PHRASES, `(з|із|с|from) ${FOREIGN_ACCOUNT}`],
  foreignDebit: [...CURRENCY_SALE_PHRASES, '(на|для) продаж*', `(на|to) ${HOME_ACCOUNT}`],
  homeDebit: [...CURRENCY_PURCHASE_PHRASES, `(на|to) ${FOREIGN_ACCOUNT}`],
  foreignCredit: [...CURRENCY_PURCHASE_PHRASES, `(з|із|с|from) ${HOME_ACCOUNT}`],
};

/** In a bank's own text, one of each in any order names an exchange. */
export const EXCHANGE_WORDS = {
  actions: [
    'прода*|реалізац*|купівл*|куплен*|придбан*|конверт*|конверс*|еквівалент*|обмін*|обмен*|sale|sold|sell|bought|conversion|exchange',
  ],
  currencies: [CURRENCY_NOUN],
};

export const REPAYABLE_AID_PHRASES = [
  '(фін* )?(доп(омог*|ом)?|помощ*) ((на )?(поворотн*|зворотн*|возвратн*)|(що )?підлягає поверненню)',
  `(${REFUND} (частин* |${ADJECTIVE} ){0,2})?(поворотн*|поворот|повор|пов|зворотн*|возвратн*) ((безвідс*|безпроц*|беспроц*|фін*|фин*) ){0,3}((фін)?доп(омог*|ом)?|(фин)?помощ*)`,
];

export const LOAN_PHRASES = [
  ...REPAYABLE_AID_PHRASES,
  '[ву] (борг|позику|долг)',
  `${REFUND} (фін* доп(омог*|ом)?|фіндоп(омог*|ом)?|фин* помощ*|финпомощ*)|(${REFUND} )?б?пфд`,
  `(${REFUND}|погаш*|[ос]плат*|надан*|видач*|выдач*|предоставлен*|отриман*) ((за|по|згідно|зг|з|частин*|тіла|тела|основн*|борг*|долг*|заборг*|задолж*|сум*|кошт*|безвідс*|${ADJECTIVE}) ){0,5}(${LOAN_CONTRACT}|${LOAN})`,
  LOAN_CONTRACT,
  `(${LOAN}|(interest free |(short|long) term )?loan)${NO_FURTHER_NOUN}`,
  '((short|long) term )?loan (disbursement|repayment|agr*|principal)|(repayment|disbursement) of (the )?loan',
];

/** In a loan's purpose, `за` normally cites its contract. Before any other noun it may name what a customer bought. */
export const PURCHASE_OBJECT_PHRASES = ['за (?!дог|угод|кред|кд|програм|заяв|розпис|позик|овердрафт|транш)[а-яіїєґ]*'];

/** A refund that states why the money came back. */
export const EXPLAINED_REFUND_PHRASES = [
  `${REFUND} ((кошт*|средств*|як|сум*) ){0,2}${REFUND_CAUSE}`,
  `(скасуван*|відмін[аи]|отмен[аы]|cancell?ation)(?=$|[.:]| (операц*|покупк*|плат*|переказ*|тран[сз]акц*|оплат*|списан*))`,
  '(помилков*|ошибочн*) (отриман*|зарахован*|перерахован*|сплачен*|полученн*|перечисленн*)',
  'сторно|сторнуван*|reversal|chargeback|чарджбек|credit (voucher|note)',
];

/** Shows that a credit worded as a refund settles the owner's own sale. */
export const OWN_SALE_PHRASES = [
  '(торговц*|продавц*)|(надан*|виконан*|поставлен*|відвантажен*|реалізован*) (товар*|послуг*|робот*|продукц*)',
  ...SETTLEMENT_PHRASES,
];

export const REFUND_PHRASES = [
  ...EXPLAINED_REFUND_PHRASES,
  `${REFUND} ((частин*|залишк*|ден|${ADJECTIVE}) ){0,2}(кошт*|грош*|средств*|денег|сум*|плат*|оплат*|(перед|пред)о?плат*|аванс*|товар*|покупк*|переказ*|завдатк*|вартост*|стоимост*|різниц*|застав*|забезпечен*|внеск*|коміс*|комисс*|квитк*|билет*|покупц*|покупател*|клієнт(у|ам))`,
  `(повернення|поверн(ут|ен)о|возврат|refund(ed)?)${NO_FURTHER_NOUN}`,
  'refund(ed)? (payment|order|invoice)|(*payment|order|subscription|fee) refund$|return of (funds|payment)|(returned|rtn) (your )?payment|payment returned',
];

export const NON_TAXABLE_PHRASES = [
  '([ос]плат* )?((нарах*|начисл*) )?(відсотк*|процент*|проц) (на|за|по|згідно) ((дог*|середн*|строков*|банківськ*) ){0,2}(залиш*|остат*|депозит*|вклад*|позик*)',
  '(нарах*|капіталіз*|начисл*) (відсотк*|процент*)(?! (від|от|з) )|interest (on|paid|payment|earned)',
  `(кешбек*|кешбэк*|кэшб[еэ]к*|cashback)${NO_FURTHER_NOUN}`,
  `дивіденд*|дивиденд*|dividends?|страхов* (відшкодуван*|виплат*|возмещен*)|(мікро)?грант(у|и)?${NO_FURTHER_NOUN}`,
];

/** Bank interest is the one kind of non-taxable credit that needs no confirmation. */
export const INTEREST_PHRASES = ['відсотк*|процент*|проц|interest'];

export const FEE_PHRASES = [
  'коміс*|комисс*|ком|винагор* банк*|fees?|commission|плата|пен[яі]|штраф*',
  ...INTEREST_PHRASES,
];

/** Captions that a bank writes only for transfers between one client's accounts. */
export const OWN_ACCOUNT_PHRASES = [
  '(на|з|із|зі) (чорн*|біл*|платинов*|залізн*|жовт*) карт*|(на|с) (ч[её]рн*|бел*) карт*|(to|from) (the )?(black|white) card',
  '((на|з|із) (гривнев*|доларов*|євров*)|з) рахун* фоп(?=$| для переказу)',
  '(між|между) (власн*|своїми|своими|собственн*) (рахунк*|счет*|карт*)|between own accounts',
  '(на|з|із|зі|поповнен*) (сво[юяє]*|свій|свого|власн*|особист*) ((поточн*|картков*|валютн*) )?(карт*|рахун*)',
  '(на|со?|пополнен*) (сво[юейи]*|собственн*|личн*) (карт*|сч[её]т*)|(to|from) (my )?own (account|card)',
  '(розміщен*|поповнен*|повернен*) ((кошт*|на|з|сум*|строков*|банківськ*) ){0,3}(депозит*|вклад(у|н*)?)',
];

/** Words that raise doubt about a credit that matched no phrase in a position that decides its class. */
export const AMBIGUOUS_PHRASES = [
  'поверн*|поверта*|возврат*|refund*|позик*|займ[ау]?|кредит(у|ом)?|loan|(?<!безповоротн* )фін* допомог*|кешбек*|роялті|компенсац*',
  '(власн*|особист*) кошт*|own funds',
];

export const CASH_DEPOSIT_PHRASES = [
  '(внесен*|внесок|поповнен*|здач*|зарах*|прийом*|взнос*|пополнен*) ((рахунк*|карт*|счет*|власн*|кошт*|торг*) ){0,3}(готівк*|наличн*)',
  '(внесен*|внесок|здач*|взнос*) (торг* )?(виручк*|выручк*|виторг*)|(торг*|готівков*) (виручк*|выручк*)',
  'інкасац*|інкасован*|cash deposit|через (касу|банкомат|тсо)|термінал* самообслуг*',
];

export const CARRIED_BALANCE_PHRASES = ['^#?перенесення залишку'];

/** Counterparty names of the internal accounts through which a bank exchanges currency. */
export const EXCHANGE_ACCOUNT_PHRASES = [`(продаж*|купівл*) (uah|${FOREIGN_CURRENCY})`];

/** Counterparty names under which a bank posts its own operations. */
export const BANK_PHRASES = ['*банк|*банку|*bank|пумб', ...EXCHANGE_ACCOUNT_PHRASES];
