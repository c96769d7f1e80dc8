// The Ukrainian, Russian and English phrases of payment purposes. `createPhraseFinder` defines the syntax.

const CURRENCY_NOUN =
  '(валют(а|и|у|і|ою|ы|е)?|валю|валютн* (виручк*|выручк*|кошт*|средств*|надходж*|цінност*|операц*|рах*|ринк*)|вал|ів|вкв|скв|[іи]нвал(ют*)?|currency|fcy|fx|usd|eur|euros?|dollars?|gbp|pln|chf|cad|долл?|долар*|доллар*|євро|евро|фунт*|злот*|франк(ів|и|ов))';
const FOREIGN_CURRENCY = `(([іи]н|іноз*|иностр*|безгот*|безнал*|кошт*|[ву]( сумі)?|foreign) ){0,3}${CURRENCY_NOUN}`;
const FOREIGN_ACCOUNT = '(доларов*|євров*|валютн*|долларов*|usd|eur) (рах*|сч[её]т*|карт*|account)';
const HOME_ACCOUNT = '(гривнев*|гривен*|uah|hryvnia) (рах*|сч[её]т*|карт*|account)';
/** Any adjective or participle in the genitive, as in `повернення гарантійного платежу`. */
const ADJECTIVE = '*(ого|ої|их|ой|ых)';
const CONTRACT = '(дог*|угод*)';
const LOAN =
  '(поз[иі]к[аиуо]*|позиці|позичк*|позичен* (кошт*|грош*)|мікропозик*|за[её]м|займ[ау]?|за[её]мн* средств*|ссуд[аыу]|(мікро)?кредит(у|ом|а)?|овердр?|овердрафт*|overdraft|po[sz][yi]k[ayi])';
const LOAN_CONTRACT = `(кред(итн*|ит)? (${CONTRACT}|кошт*|транш*|лін*|лім*|заборг*|средств*|лини*|лимит*)|(?<=(по|за|зг*) )кд|credit (line|facility|repayment)|${CONTRACT} ((про|надання|безвідс*|безпроц*|поворотн*|беспроц*|${ADJECTIVE}) ){0,3}${LOAN})`;
const DEBT_BY_RECEIPT = '(борг*|долг*|кошт*) (за|по|зг*) р[оа][зс]писк*';
const LOAN_ACTION =
  '((авто)?погаш*|погас*|закритт*|відда[юв]|отда[юл]|оказан*|[ос]плат*|опл|надан*|видач*|вибірк*|выдач*|предоставлен*|отриман*)';
const AID = '((фін)?доп(ом*| г[аиу])?|(фин)?пом(ощ*)?|dopomo*)';
const REPAYABLE = '(повор*|пов|зворотн*|возвратн*|возвр|povorotn*)';
const REFUND = '(пов(ерн*|ерта*|рен*|ен+ення|ерен+я|ер| ня)?|возвр*|вернул*|povern*|vozvrat)';
const REFUND_CAUSE =
  '(помилк*|помил|надмір*|надм|надлишк*|зайво|невірн*|невикорист*|подвійн*|незарах*|переплат*|ошиб*|излишн*|неиспольз*|плат* (інстр*|доруч*|докум*)|п [ді]|без (виконан*|исполнен*))';
const CANCELLATION = '(скасуван*|відмін[аи]|анулюван*|отмен[аы]|cancell?ation)';
const OPERATION = '(операц*|покупк*|плат*|переказ*|перевод*|тран[сз]акц*|оплат*|списан*|авторизац*)';

/** Follows a noun that stands alone, so that `кредит згідно договору` matches and `кредит плюс` does not. */
const NO_FURTHER_NOUN = `(?=$|\\s?[.,:;/()№#"«\\d]|\\s[-–—]| ($|(за|по|від|от|на|для|до|зг|згід*|согл*|відп|відповідно|дог|догов*|у|в|з|із|без|через|банком|продавцем|постачальником|отримувачем|*ed|строком|терміном|сроком|фоп|засновник*|працівник*|члену|due|of|for|from|to|under|per|as|acc*|ref|no|id)( |$)))`;

/** What follows one of these is the topic of some work, as in `стаття про кредити`. */
export const TOPIC_WORDS = ['про|щодо|стосовно|питан*|тему|вопрос*|about|regarding'];

/** Words that can precede the subject of a payment without becoming the subject themselves. */
export const INTRODUCTORY_WORDS = [
  'перерах*|зарах*|нарах*|переказ*|(авто)?спис*|переміщ*|перемещ*|надходж*|надан*|видач*|виплат*|отриман*|виведен*|внес*|поповнен*|утриман*',
  'розрахун*|бізнес|здійснен*|проведен*|виконан*|погаш*|відшкодуван*|фінансуван*|доручен*|скасован*|розірван*|коригуван*|корректировк*|booking|order|ticket',
  'пополнен*|выдач*|перечисл*|зачисл*|перевод*|предоставл*|выплат*|поступл*|получен*|плат[іе]ж*|переплат*|використан*|резерв*|операц*',
  'кошт(и|ів|ами)?|грош*|средств*|сумм?[аиы]|грив(н*|ен*)?|грн?|uah|[еэ]кв|[еэ]кв[іи]в*|транш*|частин[аи]|решт[аи]|залиш*|кл[іи][єе]нт*|фоп|фін|фин',
  'частк*|безвідс*|безпроц*|беспроц*|(перш|друг|трет)(ий|ій|а|я)',
  'згідно|зг|согласно|за|по|від|от|для|на|з|до|[ву]|рахун(ок|ку)|кредитуван*|дог|догов*|заяв*|лист(а|у|ом)?',
  'customer|client|shareholder|narr|rfb|roc|full|transfer|payment|card|purchase|merchant|proceeds|funds|from|of|for|under|the',
];

/** A purpose that starts so describes a movement of money. One that starts with a bare noun may be the title of some work. */
export const POSTING_PHRASES = [
  '^(перерах|зарах|надходж|надан|видач|виплат|поверн|поверта|погаш|перечисл|зачисл|предоставл|выдач|выплат|возвр)*',
  '^(транш|кошти|гривн[яіа])',
];

/** What a transfer between one's own accounts is called. */
export const TRANSFER_PHRASES = [
  'переказ(у|ом)?|перевод|переведен*|(перерах*|перечисл*) (кошт*|залишк*|средств)|(з|із|с) карт*|собі|p p|transfer|top up|card to|perekaz',
];

/** Starts the owner's own comment on a transfer. */
export const TOP_UP_PHRASES = [
  '^(поповн|пополн|внес|взнос|поверн|возвр|перекид|перекин|перенес|підкріпл|докин|закин)*|^(перерах*|переказ|перевод) (кошт*|залишк*|средств)',
];

export const CONTRACT_PHRASES = ['дог|догов*|контракт*'];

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
  'реклам*|дизайн*|верстк*|агентськ*|агент(у|а|ові)|партнер*|разработк*|составлен*|оценк*|анализ*',
  'гонорар*|представництво|позов*|стаття|текст*|вебінар*|тренінг*|тестуван*|(юридичн|правов|правнич|бухгалтерськ)* (послуг*|допомог*)',
  'development|consulting|drafting|review|design|milestone|analytics|integration|module|software|api|app|ui',
];

/** Names what was sold or done, or the document of a sale. */
export const TRADE_PHRASES = [
  'за ((надані|виконані|поставлен*|проданий) )?(товар*|послуг*|робот*|ремонт*|лікуван*|навчан*|услуг*|работ*)|(згідно|зг) (з )?рах*',
  '(?<!страхов* )акт(у|а|ом|ів)?|інвойс*|invoice*|inv|services?|замовлен*|заказ*|накл(адн*)?|за (кредитний )?договір',
  'кредитн(ими|ою) (кошт*|карт*)',
  // An invoice number is shorter than an account number.
  '(рах*|сч[её]т*)(?=[\\s.№]{1,4}\\d{1,6}(?!\\d))',
  'виручк*|выручк*|виторг*|[ву] (оплату|розстрочку)|споживч*|покуп(ець|ц*)|частинами|(товарн*|комерційн*) кредит*',
  'висновок',
  ...WORK_PHRASES,
  ...SETTLEMENT_PHRASES,
];

const PERIOD =
  'кв(арт|[^а-яі]|$)|[іi]+\\s|міс|мес|рік|год(?!ин)|півр|період|січ|лют|берез|квіт(ен|н)|трав(ен|н)|черв|лип|серп|верес|жовт|листоп|груд';

/** `за` before a noun names what was bought, unless the noun is a period, a document, a term of the deal or a loan. */
const PURCHASE_OBJECT = `за (?!${PERIOD}|дог|угод|контракт|кред|кд|програм|заяв|доруч|розпис|позик|овердрафт|транш|курсом|грив|дол|валют|комерц|вирах|мінус|прода[нж]|куп|операц|повернут|повернени)[а-яіїєґ]*`;

export const PURCHASE_OBJECT_PHRASES = [PURCHASE_OBJECT];

/** Such aid is income, also when the prefix is typed as a separate word. */
const NON_REPAYABLE = '(без|не)( )?(повор*|зворотн*|возвратн*)|не підлягає поверненню|non (refundable|repayable)';

export const SALE_PHRASES = [
  'оплат*|опл|сплат*|(перед|пред|до)о?плат*|аванс*|гонорар*|payment for',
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

/** `оплата за продану валюту` starts like a sale of goods. */
const PAYMENT_FOR = '([ос]плат* (за )?)?';

const CONVERSION_PHRASES = [
  `(конверт(ац|ов|ув)*|конверс*|обмін*|обмен*) ((на|в|у) )?(${FOREIGN_CURRENCY}|гривн*)`,
  `конвертац[іи][яї]( кошт*| средств|${NO_FURTHER_NOUN})|конверсійн* операц*|валютно обмінн*|валютн* (угод*|сделк*)|валютообм*|у?мвру?|м[іе]жбанк[уе]?|міжбанківськ* (валютн* )?ринк*`,
  '(currency|fx|foreign) (exchange|conversion|deal|trade)|(spot|спот) (usd|eur|gbp|pln|chf|cad)',
  `купівл* продаж* ${FOREIGN_CURRENCY}`,
];
export const CURRENCY_SALE_PHRASES = [
  ...CONVERSION_PHRASES,
  `${PAYMENT_FOR}((виручк*|выручк*) (* ){0,2}(від|от) (вільн* )?)?(обмін*|конвертац*|продаж*|продан*|прод|реалізац*|sale of) ${FOREIGN_CURRENCY}`,
  '(currency|fx) sale|^продаж uah',
];
export const CURRENCY_PURCHASE_PHRASES = [
  ...CONVERSION_PHRASES,
  `${PAYMENT_FOR}(купівл*|куплен*|куп|придбан*|покупк*|приобретен*|purchase of) ${FOREIGN_CURRENCY}`,
  'валют* (куплен*|придбан*)|(currency|fx) purchase',
];

/** A sale can only credit hryvnias or debit foreign currency, and a purchase the reverse. */
export const EXCHANGE_PHRASES = {
  homeCredit: [...CURRENCY_SALE_PHRASES, `(з|із|с|from) ${FOREIGN_ACCOUNT}`],
  foreignDebit: [...CURRENCY_SALE_PHRASES, '(валют* )?(на|для) продаж*', `(на|to) ${HOME_ACCOUNT}`],
  homeDebit: [...CURRENCY_PURCHASE_PHRASES, `(на|to) ${FOREIGN_ACCOUNT}`],
  foreignCredit: [...CURRENCY_PURCHASE_PHRASES, `(з|із|с|from) ${HOME_ACCOUNT}`],
};

const CONVERSION_ACTIONS = 'конверт(ац|ов|ув)*|конверс*|[еэ]кв[іи]вал*|обмін*|обмен*|conver*|exchanged?|fx|forex';

/** In a bank's own text, an action and a currency in any order name an exchange. */
export const EXCHANGE_WORDS = {
  saleActions: [
    CONVERSION_ACTIONS,
    'прод|прода*|реалізац*|(за|по) курс(ом|у)|(грн?|грив*) ([еэ]кв|за|покритт*)|sale|sold|sell',
    // The same deal from the bank's side.
    'викуп*|(купівл*|куплен*|придбан*|покупк*) (банком|грив*|(* )?у клієнт*)',
  ],
  purchaseActions: [CONVERSION_ACTIONS, 'куп|купівл*|куплен*|придбан*|buy|bought|(usd|eur) purchase$'],
  currencies: [CURRENCY_NOUN],
  /** What a bank states about a deal. */
  details: ['курс*|rate|заяв*|у?мвру?|usd|eur|gbp|pln|chf|cad|валют[иы]|гривнев*|конверс*|конвертац*'],
};

export const REPAYABLE_AID_PHRASES = [
  `(ф[іи]н* )?${AID} ((на |ф[іи]н* )?${REPAYABLE}|(що |яка )?підлягає поверненню|позик[аи]|(з|із|на умовах) повернен*${NO_FURTHER_NOUN})`,
  // Only aid that is repaid can be temporary or free of interest.
  `(тимчасов*|безвідс*|безпроц*|временн*|беспроц*) ф[іи]н* ${AID}`,
  `(${REFUND} (частин* |раніше |${ADJECTIVE} ){0,3})?${REPAYABLE} ((безвідс*|безпроц*|беспроц*|ф[іи]н*|матер*|fin*) ){0,3}${AID}`,
  '((return|repayment) of )?(?<!non.)(repayable|refundable) (financial )?(aid|assistance)',
];

export const LOAN_PHRASES = [
  `(${LOAN_ACTION} ((за|по|зг*|согл*|з|дог*|про|надання|частин*) ){0,5})?(${REPAYABLE_AID_PHRASES.join('|')}|б?пфд|вфп)`,
  '[ву] (борг|позику|долг)|позича[юєе]*|позичи(в|ла)|взаймы',
  `(${REFUND}|погаш*) (частин* |${ADJECTIVE} ){0,2}(ф[іи]н* ${AID}|фіндоп*|финпом*|б?пфд|${DEBT_BY_RECEIPT})`,
  `(${REFUND}|${LOAN_ACTION}) ((за|по|зг*|согл*|[зву]|част*|транш*|тіла|тела|осн*|борг*|долг*|заборг*|задолж*|сум*|кошт*|внеск*|платеж*|средств*|безвідс*|${ADJECTIVE}) ){0,5}(${LOAN_CONTRACT}|${LOAN})`,
  LOAN_CONTRACT,
  '^позика',
  `(безвідс*|безпроц*|беспроц*) ${LOAN}`,
  `(видач*|надан*|погаш*) транш*|т[іе]л[оа] ${LOAN}|погаш* (тіла|тела)|транш* кредит*`,
  `(${LOAN}|(interest free |(short|long) term |business )?loan)${NO_FURTHER_NOUN}`,
  '(interest free |(short|long) term )?loan (disburs*|repay*|return|agr*|contract|principal|tranche|drawdown|proceeds|instal*)',
  '(repayment|disbursement|return|refund|provision|granting) of (the |a )?loan',
];

/** Only a financial institution grants credit, so such a payment to the owner settles a customer's purchase. */
export const CREDIT_PURCHASE_PHRASES = [
  '^[ос]плат* ((за|по|зг*|з|дог*) ){0,3}кред*',
  'кредит* (* ){1,4}(клієнта|клієнтом|клієнтів|пацієнт*|реєстр*)|кредитн(ими|их) дог*',
];

/** Starts the clause that says what borrowed money will be spent on. */
export const GOAL_PHRASES = [
  "(для|на|з метою)(?! ((поточн*|банківськ*) )?(карт(у|к*)|рах*|сч[её]т|користь|ім'я|суму|зарахуван*|підставі)(?![а-я]))",
];

/** A bank's caption for a cancelled card payment; the merchant's name follows it. */
export const CANCELLATION_CAPTION_PHRASES = [`${CANCELLATION}(?=$|\\s?[.:]|(?<![a-z])\\s[a-z])`];

/** A refund that states why the money came back. */
export const EXPLAINED_REFUND_PHRASES = [
  `${REFUND} ((кошт*|средств*|як|сум*) ){0,2}${REFUND_CAUSE}`,
  `(${CANCELLATION}|відхилен*|скасован*|невиконан*|отклон*) (картков* )?${OPERATION}`,
  `${OPERATION} (відхилено|скасовано|повернуто|повернено|не виконано|отклон[её]н|возвращ[её]н)`,
  '(помилков*|надмір*|зайво|ошибочн*|излишне) (отриман*|зарах*|перерах*|сплач*|полученн*|перечисл*|уплач*)',
  'не (зараховано|зачислено)|^відхилено',
  'реверс операц*|рефанд|money back|purchase return|(відшкодуван*|перерах*) (переплати|(помилково|зайво|надмір*) (списан*|сплачен*))|retn|rejt',
  `(reversal|chargeback|credit note)${NO_FURTHER_NOUN}`,
  'сторно|сторнуван*|чарджбек|credit voucher|(payment|transaction) (reversed|rejected)',
];

/** Shows that a credit worded as a refund settles the owner's own sale. */
export const OWN_SALE_PHRASES = [
  'борг*|заборг*|долг*|задолж*|прострочен* (плат*|оплат*|сум*)',
  // The owner's role in a sale, and its document.
  '(торговц|продавц|виконавц|орендодавц)[юя]|(підрядник|відправник|постачальник|перевізник|мерчант)у|акт(у|а|ом)?(?! (звірк|сверк|взаємо|поверн|рекламац|про))',
  '(?<!не )(надан|виконан|поставлен|доставлен|відвантажен|реалізован|продан|проведен|виготовлен|отриман)(ий|і|у|е) (* )?(товар*|послуг*|робот*|продукц*|вантаж*|замовлен*|занятт*|урок*)|(оказанн|выполненн)* (услуг*|работ*)|(services|work) (rendered|provided|performed)',
  ...SETTLEMENT_PHRASES,
];

/** A client pays what they held back, underpaid or failed to send, or the owner's costs. Any cause leaves it income. */
export const LATE_PAYMENT_PHRASES = [
  'винагород*|неустойк*|доплат*|недоплат*|недоплач*|(?<!отриман* )повторн(а|ий|е)|повторно(?! (сплач|перерах|отриман|зарах|списан))|надсила*',
  '(сплачен|оплачен|придбан|куплен|закуплен)* (виконавцем|підрядником|орендодавцем|перевізником|агентом)',
  'резерв(у|ів)?|витрат*|витрач*|расход*|відряджен*|командиров*|expenses?|costs|travel|(?<!less )(bank|wire|transfer) (fees?|charges)|resent|resend*|withheld|retention|reserve|dispute|chargeback (reversal|reversed|won)',
];

/** A bank withholds its fee, while a client withholds a part of the price. */
export const WITHHOLDING_PHRASES = ['(утриман*|удержан*)(?! (коміс|комисс))'];

/** Shows that a refund concerns the owner's own purchase: it names what went wrong, or money that a buyer pays ahead. */
export const OWN_PURCHASE_PHRASES = [
  REFUND_CAUSE,
  'не( )?(до)?(надан*|постав*|викон*|якіс*|відповід*|отрим*|достав*|відбу*|відвантаж*|належн*|збіга*|співпад*|підійш*|оказан*|качеств*)',
  "брак*|дефект*|пошкодж*|скасов*|скасуван*|відмін*|отмен*|відмов*|отказ*|розірв*|расторж*|припинен*|відсутн*|немає|повернут(ий|і)|повернен(ий|і)|возвращ*|двічі|двойн*|закрит*|заблок*|нез'ясован*|зв'язку|связи",
  '(перед|пред)о?плат*|попередн* оплат*|аванс*|завдат*|застав*|залог*|забезпечен*|депозит*|внеск*|гарантійн* плат*|коміс*|комисс*|премії|підписк*|абонплат*',
  'покупк*|(за|по) (товар*|замовлен*|заказ*)|на повернення|квит(ок|к[аиі]в?)|билет*|брон*|чек*|звірк*|сверк*|претензі*|рекламаці*|реквізит*|лист(а|у|ом)?',
  'заяв(а|и|і|ою)|заявлени*|гаранті(ї|єю)|пересорт*|нестач*|не (?!передб|нарах)*(но|то|ли|ло|ся|сь)|покупц[юя]|абоненту|орендарю|замовнику|пасажиру',
  'unused|cancel*|duplicate*|twice|mistake|error|overpa*|prepay*|deposit|invalid|incorrect|unknown|closed|unable|short*|damaged|defective|returned|order|subscription|purchase|ticket|booking|refund (of payment|for invoice)',
];

/** A business words the return of a price so. A private customer also «returns money» for goods that they owe for. */
export const PRICE_REFUND_PHRASES = [
  `${REFUND} (${ADJECTIVE} )?(кошт*|грош*|средств*|денег|о?плат*|різниц*)(?! (* ){0,5}(послуг|робот|услуг|работ))|refund (for|of|from)`,
];

export const REFUND_PHRASES = [
  ...EXPLAINED_REFUND_PHRASES,
  ...CANCELLATION_CAPTION_PHRASES,
  `${REFUND} ((част*|залишк*|остатк*|ден|гарант*|раніше|ранее|двічі|повторно|${ADJECTIVE}) ){0,3}(д( )?[кс]|замовлен*|заказ*|абонплат*|залишку|брон*|кош*|kosht*|замовник*|депозит*|задатк*|залог*|перевод*|грош*|средств*|денег|сум*|плат*|оплат*|(перед|пред)о?плат*|аванс*|товар*(?! (* ){0,4}(доставк|перевез|відправник))|покупк*|переказ*|завдатк*|вартост*|стоимост*|різниц*|застав*|забезпечен*|внеск*|коміс*|комисс*|квитк*|билет*|покупц*|покупател*|кл[іи][єе]нт(у|ам|ці|ке|ові))`,
  '((відшкодуван*|компенсац*) ((кошт*|вартост*|клієнт*|покупц*) ){0,2}|кошт* |^)за (повернут*|повернени*|бракован*|неякісн*|ненадан*)',
  `(поверн(ен+я|уто|ено)?|повертаємо|повертаю|возврат|povernen*|refund(ed)?)${NO_FURTHER_NOUN}`,
  // An acquirer starts every row with its mark and the merchant's number.
  '^(cmps|[еэ]квайр[иі]нг|liqpay) (повернен*|возврат*|refund)',
  // A word in Latin letters is the merchant's name.
  '(повернення|возврат)(?=\\s[a-z])',
  '^refund|refund(ed)? (payment|order|invoice)|((pre|over)?payment|order|subscription|fee) refund$',
  'reimbursement of overpa*|(return(ed)?|rtn) (of )?((your|unused) )?(funds|*payment|overpaid|amount|advance|deposit|transfer|wire|mt)|(payment|funds|transfer) return(ed)?',
];

/** A credit from the Treasury or the tax service without any of these words may pay for a purchase. */
export const TAX_REFUND_PHRASES = [
  `${REFUND}|${REFUND_CAUSE}|refund|відшкодуван*|висновк*|подат(ок|к[уі]в?)|налог*|зб(ір|ору)|внес*|[єе]п|[єе]св|вз|пдфо`,
];

export const NON_TAXABLE_PHRASES = [
  '([ос]плат* )?((нарах*|начисл*) )?(відсотк*|процент*|проц) (на|за|по|згідно) ((дог*|користуван*|середн*|строков*|банківськ*) ){0,2}(залиш*|остат*|депозит*|вклад*|позик*)',
  '(нарах*|капіталіз*|начисл*) (відсотк*|процент*)(?! (від|от|з) )|interest (on|paid|payment|earned)',
  `(кешбек*|кешбэк*|кэшб[еэ]к*|cashback)${NO_FURTHER_NOUN}`,
  `дивіденд*|дивиденд*|dividends?${NO_FURTHER_NOUN}|страхов* (відшкодуван*|виплат*|возмещен*)|(мікро)?грант(у|и)?${NO_FURTHER_NOUN}`,
  // Targeted payments from budgets and state funds (ПКУ 292.11).
  'компенсац* (* ){0,6}працевлаштуван* (впо|внутрішньо переміщ* ос*|безробітн*)|фінансуван* (лікарнян*|матеріальн* забезпечен*)|допомог* по (тимчасов* )?непрацездатн*',
];

/** Bank interest is the one kind of non-taxable credit that needs no confirmation. */
export const INTEREST_PHRASES = ['відсот(ок|к(и|ів|ами))|процент(и|ів|ы|ов)?|проц|interest'];

/** What passive interest is earned on. */
export const PRINCIPAL_PHRASES = [
  '(залиш*|остат*)(?! (борг|заборг|долг|задолж))|депозит*|вклад*|позик*|balance|deposit',
];

export const FEE_PHRASES = [
  'коміс*|комисс*|ком|винагор* банк*|fees?|(bank )?charges|commission|плата|пен[яі]|штраф*',
  ...INTEREST_PHRASES,
];

/** Captions that a bank writes only for transfers between one client's accounts. */
export const OWN_ACCOUNT_PHRASES = [
  '(на|з|із) картк[уи] (мадрид|єпідтримка|євідновлення|національний кешбек|дія)$',
  '(на|з|із|зі|поповнен*) (чорн*|біл*|платинов*|залізн*|жовт*) карт*|(на|с) (ч[её]рн*|бел*) карт*|(to|from) (the )?(black|white) card',
  '((на|з|із) (гривнев*|доларов*|євров*)|з) рахун* фоп(?=$| для переказу)',
  '(між|между) ((власн*|сво[їи]ми|мо[їи]ми|собственн*) (*ими )?(рах*|сч[её]т*|карт*)|(рахунками|счетами)(?=$| клі?[єи]| фоп))',
  '(на|з|із|зі|поповнен*) (сво[юяєї]*|свій|свого|мо[юєї]*|мій|мого|власн*|особист*) ((поточн*|картков*|валютн*|гривнев*|інш*|кредитн*|банківськ*) ){0,2}(карт*|рах*)',
  '(на|со?|пополнен*) (сво[юейи]*|мо[юей]|моей|моего|собственн*|личн*) (карт*|сч[её]т*)|(собі|себе) на карт*|(переказ|перевод) (собі|себе)',
  '((to|from|between) (my |your )?)?own (accounts?|cards?)|(to|from|between) my (accounts?|cards?)',
  '(розміщен*|поповнен*|повернен*) ((кошт*|на|з|сум*|строков*|банківськ*) ){0,3}(депозит*|вклад(у|н*)?)(?! за (?!дог|угод))',
];

/** A client's transfer can carry the same words, so a credit needs the owner's name as well. */
export const OWN_FUNDS_PHRASES = [
  '(власн*|особист*) кошт*|(собственн*|личн*) средств*|(own|personal) (funds|money)|^на рахунок фоп( без пдв)?(?=\\.?$)',
  'з рахунку [ву] іншому банку',
  '^(поповнення|(часткове )?зняття( з)?|виплата) банки|^поповнення(?=\\s«)|^округлення балансу',
];

/** Words that raise doubt about a credit that matched no phrase in a position that decides its class. */
export const AMBIGUOUS_PHRASES = [
  'поверн*|поверта*|возврат*|refund*|позик*|займ[ау]?|кредит(у|ом)?|loan|(?<!безповоротн* )фін* допомог*|кешбек*|роялті|компенсац*',
  ...OWN_FUNDS_PHRASES,
];

export const CASH_DEPOSIT_PHRASES = [
  '(внесен*|внесок|поповнен*|здач*|зарах*|прийом*|взнос*|пополнен*) ((рахунк*|карт*|счет*|власн*|кошт*|торг*) ){0,3}(готівк*|наличн*)',
  '(внесен*|внесок|здач*|взнос*) (торг* )?(виручк*|выручк*|виторг*)|(торг*|готівков*) (виручк*|выручк*)',
  'інкасац*|інкасован*|cash deposit|через (касу|банкомат|тсо)|термінал* самообслуг*',
];

/** Counterparty names of the internal accounts through which a bank exchanges currency. */
export const EXCHANGE_ACCOUNT_PHRASES = [`(продаж*|купівл*) (uah|${FOREIGN_CURRENCY})`];

/** Counterparty names without the word «банк» under which a bank posts its own operations. */
export const BANK_PHRASES = [
  'акб|аб південний|пумб|pumb|fuib|райф*|raiffeisen|аваль|приват|privat|ощад|mono|monobank|моно|укрсиб|агріколь|agricole',
  ...EXCHANGE_ACCOUNT_PHRASES,
];
