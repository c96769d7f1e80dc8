import { LEDGER_ACCOUNT } from '../phrasePatterns';
import { CONTRACT_PHRASES } from './grammar';
import { OWN_FUNDS_PHRASES } from './ownTransfer';

/** Precedes what a settlement takes off the sales. */
export const DEDUCTION_PHRASES = [
  '[ув]рахуван*|вирах*|м[іи]нус(ом)?|вычетом|уч[её]том|продаж(і|ів)|оборот(у|и)?|less|net of',
];

export const SETTLEMENT_PHRASES = [
  '(інтернет)?[еэ]квайр*(?! рахун)|acquiring|cmps|мерчант*|pos термінал*',
  'liqpay|лікпей|wayforpay|вей фор пей|fondy|portmone|портмоне|hutko|tranzzo|ipay|easypay|rozetkapay|розетка пей',
  'novapay|новапей|нова пей|післяплат*|накладен* плат*|прийнят* від населення',
  '(покриття|відшк*) (за|по) (проведен* )?(тран[сз]акц*|операц*)',
];

/** Work that often has a financial topic. */
export const WORK_PHRASES = [
  'розробк*|консульт*|підготовк*|супров*|аналіз*|переклад*|оцінк*|експертиз*|складан*|перевірк*|аудит*',
  'реклам(?!ац)*|дизайн*|макет*|банер*|верстк*|агентськ*|агент(у|а|ові)|партнер*|разработк*|составлен*|оценк*|анализ*',
  'гонорар*|представництво|позов*|стаття|текст*|вебінар*|тренінг*|тестуван*|(юридичн|правов|правнич|бухгалтерськ)* (послуг*|допомог*)',
  'development|consulting|drafting|review|design|milestone|analytics|integration|module|software|api|app|ui',
];

/** Names what was sold or done, or the document of a sale. */
export const TRADE_PHRASES = [
  'за ((надані|виконані|поставлен*|проданий) )?(товар*|послуг*|робот*|ремонт*|лікуван*|навчан*|услуг*|работ*)|(згідно|зг) (з )?рах*',
  '(?<!страхов* )акт(у|а|ом|ів)?|інвойс*|invoice*|inv|services?|замовлен*|заказ*|накл(адн*)?|за (кредитний )?договір',
  'кредитн(ими|ою) (кошт*|карт*)',
  // An invoice number is shorter than an account number, which a bank can also cut to 2600 or 2620.
  `(рах*|сч[её]т*)(?=[\\s.№]{1,4}(?!${LEDGER_ACCOUNT})\\d{1,6}(?!\\d))`,
  'виручк*|выручк*|виторг*|[ву] (оплату|розстрочку)|споживч*|покуп(ець|ц*)(?! товарів)|частинами|(товарн*|комерційн*) кредит*',
  'висновок',
  ...WORK_PHRASES,
  ...SETTLEMENT_PHRASES,
];

const PERIOD =
  'кв(арт|[^а-яі]|$)|[іi]+\\s|міс|мес|рік|год(?!ин)|півр|період|січ|лют|берез|квіт(ен|н)|трав(ен|н)|черв|лип|серп|верес|жовт|листоп|груд';

/** `за` before a noun names what was bought, unless the noun is a period, a document, a term of the deal or a loan. */
const PURCHASE_OBJECT = `за (?!${PERIOD}|дог|угод|контракт|кред|кд|програм|заяв|доруч|розпис|позик|овердрафт|транш|курсом|грив|дол|валют|комерц|вирах|мінус|прода[нж]|куп|операц|повернут|повернен[иіуе]|реалізовану валют)[а-яіїєґ]*`;

export const PURCHASE_OBJECT_PHRASES = [PURCHASE_OBJECT];

/** Such aid is income, also when the prefix is typed as a separate word. */
const NON_REPAYABLE = '(без|не)( )?(повор*|зворотн*|возвратн*)|не підлягає поверненню|non (refundable|repayable)';

export const SALE_PHRASES = [
  'оплат*|опл|сплат*|(перед|пред|до)о?плат*|аванс*|гонорар*|payment for|^(зарах|надходж)* swift',
  `^${PURCHASE_OBJECT}`,
  'обслуговуван*|обслуживан*|страхуван*|доставк*|оренд[аиу]|аренд[аыу]|налаштуван*',
  NON_REPAYABLE,
  // A state institution cites an expenditure code when it pays a supplier.
  'кекв',
  ...TRADE_PHRASES,
];

const PLATFORM_NAMES = 'payoneer|п[ае]йон[іиеє]+р*|(transfer)?wise|paypal|upwork|deel|fiverr|stripe|etsy';

/** Names an intermediary that holds customers' money and pays it out. */
export const PAYOUT_PHRASES = [PLATFORM_NAMES, ...SETTLEMENT_PHRASES];

/** Names a foreign client or the document of an export. */
export const EXPORT_PHRASES = ['контракт*|contract|інвойс*|invoice|inv|inc|llc|ltd|gmbh|corp'];

/** Names a foreign client or the route of their payment, which can arrive under the recipient's own name. */
export const FOREIGN_RECEIPT_PHRASES = ['swift|свіфт|розподільч*', PLATFORM_NAMES, ...EXPORT_PHRASES];

/** Formal words that a receipt from somebody else has, and a transfer to oneself does not. */
export const RECEIPT_PHRASES = [
  ...FOREIGN_RECEIPT_PHRASES,
  ...CONTRACT_PHRASES,
  'реєстр*|(за|по) (операц*|тран[сз]акц*)|платеж(і|ів|ами?|ах)|відшкодуван*|покритт*|покупк*|прода*|реалізац*|(від|от) (кл[іи][єе]нт|фіз|юр|ос[оі]б|трет|платник|абонент|учасник|тов)*|client|customer|merchant|booking|order|ticket|purchase|proceeds|sales?',
  'курси?|плат[ау]|орендн*|(членськ|вступн|паушальн|організаційн|ліцензійн)*|виплат*(?! (дох|прибут|вклад|депозит|підприєм))',
];

/** Words that raise doubt about a credit that matched no phrase in a position that decides its class. */
export const AMBIGUOUS_PHRASES = [
  'поверн*|поверта*|возврат*|refund*|позик*|займ[ау]?|кредит(у|ом)?|loan|(?<!безповоротн* )фін* допомог*|компенсац*',
  'к[еэ]шб[еэ]к*|cashback|роялті|див[іи]денд*|dividends?|(мікро)?грант(у|и)?|дотац*|субсид*|страхов*|поліс(у|ом)?|лікарнян(і|их)',
  '(?<!\\d\\s)(відсотк(и|ів)|процент(и|ів|ы)|interest)',
  ...OWN_FUNDS_PHRASES,
];

export const CASH_DEPOSIT_PHRASES = [
  '(внесен*|внесок|поповнен*|здач*|зарах*|прийом*|взнос*|пополнен*) ((рахунк*|карт*|счет*|власн*|кошт*|торг*) ){0,3}(готівк*|наличн*)',
  '(внесен*|внесок|здач*|взнос*) (торг* )?(виручк*|выручк*|виторг*)|(торг*|готівков*) (виручк*|выручк*)',
  'інкасац*|інкасован*|cash deposit|через (касу|банкомат|тсо)|термінал* самообслуг*',
];
