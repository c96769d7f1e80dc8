import { NO_FURTHER_NOUN } from './grammar';

const CURRENCY_NOUN =
  '(валют(а|и|у|і|ою|ы|е)?|валю|експортн* виручк*|валютн* (виручк*|выручк*|кошт*|средств*|надходж*|цінност*|операц*|рах*|ринк*)|вал|ів|вкв|скв|[іи]нвал(ют*)?|currency|fcy|fx|usd|eur|euros?|dollars?|gbp|pln|chf|cad|czk|sek|nok|dkk|huf|jpy|cny|aud|ils|долл?|долар*|доллар*|євро|евро|фунт*|злот*|франк(ів|и|ов)|крон|юан(ів|і))';
const FOREIGN_CURRENCY = `(([іи]н|іноз*|иностр*|безгот*|безнал*|швейц*|канад*|польськ*|чеськ*|брит*|англ*|кошт*|[ву]( сумі)?|foreign) ){0,3}${CURRENCY_NOUN}`;
const FOREIGN_ACCOUNT =
  '((доларов*|євров*|валютн*|долларов*|usd|eur) (рах*|сч[её]т*|карт*|account)|рах* (фоп )?([ву] )?(usd|eur|євро|доларах))';
const HOME_ACCOUNT = '((гривнев*|гривен*|uah|hryvnia) (рах*|сч[её]т*|карт*|account)|рах* (фоп )?([ву] )?(uah|гривні))';

/** `оплата за продану валюту` starts like a sale of goods. */
const PAYMENT_FOR = '([ос]плат* (за )?)?';

const CONVERSION_PHRASES = [
  `(конверт(ац|ов|ув)*|конверс*|обмін*|обмен*) ((на|в|у) )?(${FOREIGN_CURRENCY}|гривн*)`,
  `конвертац[іи][яї]( кошт*| средств|${NO_FURTHER_NOUN})|конверсійн* операц*|валютно обмінн*|валютн* (угод*|сделк*)|валютообм*|між (* ){1,3}конвертац*|поставка валюти|угод* (спот|форвард|своп|fx|tod|tom)|у?мвру?|м[іе]жбанк[уе]?|міжбанківськ* (валютн* )?ринк*`,
  '(currency|fx|foreign) (exchange|conversion|deal|trade)|(spot|спот) (usd|eur|gbp|pln|chf|cad)',
  `купівл* продаж* ${FOREIGN_CURRENCY}`,
];
export const CURRENCY_SALE_PHRASES = [
  ...CONVERSION_PHRASES,
  `${PAYMENT_FOR}((виручк*|выручк*) (* ){0,2}(від|от) (вільн* )?)?(обмін*|(авто)?(конвертац|продаж)*|продан*|прод|реаліз(ац|ован)*|sale of) ${FOREIGN_CURRENCY}`,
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
  foreignDebit: [...CURRENCY_SALE_PHRASES, '((валют|виручк)* )?(на|для) (* )?продаж*', `(на|to) ${HOME_ACCOUNT}`],
  homeDebit: [...CURRENCY_PURCHASE_PHRASES, `(на|to) ${FOREIGN_ACCOUNT}`],
  foreignCredit: [...CURRENCY_PURCHASE_PHRASES, `(з|із|с|from) ${HOME_ACCOUNT}`],
};

const CONVERSION_ACTIONS =
  'конв|(авто)?конверт(ац|ов|ув)*|конверс*|[еэ]кв[іи]вал*|обмін*|обмен*|conver*|exchanged?|fx|forex';

/** In a bank's own text, an action and a currency in any order name an exchange. */
export const EXCHANGE_WORDS = {
  saleActions: [
    CONVERSION_ACTIONS,
    'прод|(авто)?прода*|реалізац*|(за|по) курс(ом|у)|(грн?|грив*) ([еэ]кв|за|покритт*)|sale|sold|sell',
    // The same deal from the bank's side.
    'викуп*|банк (куп|придба)*|(куп*|придбан*|покупк*) (банком|грив*|(* )?у клієнт*)',
  ],
  purchaseActions: [CONVERSION_ACTIONS, 'куп|купівл*|куплен*|придбан*|buy|bought|(usd|eur) purchase$'],
  currencies: [CURRENCY_NOUN],
  /** What a bank states about a deal. */
  details: ['курс*|rate|заяв*|у?мвру?|usd|eur|gbp|pln|chf|cad|валют[иы]|гривнев*|конверс*|конвертац*'],
};

/** Counterparty names of the internal accounts through which a bank exchanges currency. */
export const EXCHANGE_ACCOUNT_PHRASES = [
  `(продаж*|купівл*) (uah|${FOREIGN_CURRENCY})|^(обмін валют|валютообм*|дилінг|конверсійн* операц*)`,
];
