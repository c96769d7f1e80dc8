import { ADJECTIVE, NO_FURTHER_NOUN } from './grammar';
import { REFUND } from './refund';

const CONTRACT = '(дог*|угод*)';
const LOAN =
  '(поз[иі]к[аиуо]*|позиці|позичк*|позичен(е|ого|і|их)|мікропозик*|за[её]м|займ[ау]?|за[её]мн* средств*|ссуд[аыу]|(мікро|авто)?кредит(у|ом|а)?|іпотек[аи]|darlehen|pozyczk[ai]|овердр?|овердрафт*|overdraft|po[sz][yi]k[ayi])';
const LOAN_CONTRACT = `(кред(итн*|ит)? (${CONTRACT}|кошт*|транш*|лін*|лім*|заборг*|средств*|лини*|лимит*)|(?<=(по|за|зг*) )(кд|н?вкл|нкл)|credit (line|facility|repayment)|${CONTRACT} ((про|надання|безвідс*|безпроц*|поворотн*|беспроц*|${ADJECTIVE}) ){0,3}${LOAN})`;
const DEBT_BY_RECEIPT = '(борг*|долг*|кошт*) (за|по|зг*) р[оа][зс]писк*';
const LOAN_ACTION =
  '((авто)?погаш*|погас*|закритт*|(від)?да[юв]|отда[юл]|оказан*|[ос]плат*|опл|надан*|вида[чн]*|вибірк*|выда[чн]*|предоставлен*|отриман*)';
const AID = '((фін)?доп(ом*| г[аиу])?|(фин)?пом(ощ*)?|dopomo*|підтримк*)';
const REPAYABLE = '(повор*|пов|зворотн*|возвратн*|возвр|povorotn*)';

export const REPAYABLE_AID_PHRASES = [
  `(ф[іи]н* )?${AID} ((на |ф[іи]н* )?${REPAYABLE}|(що |яка )?підлягає поверненню|позик[аи]|(з|із|на умовах) повернен*${NO_FURTHER_NOUN})`,
  // Only aid that is repaid can be temporary or free of interest.
  `(тимчасов*|безвідс*|безпроц*|временн*|беспроц*) ф[іи]н* ${AID}`,
  `(${REFUND} (частин* |раніше |${ADJECTIVE} ){0,3})?${REPAYABLE} ((безвідс*|безпроц*|беспроц*|ф[іи]н*|матер*|fin*) ){0,3}${AID}`,
  '((return|repayment) of )?(?<!non.)(repayable|refundable) (financial )?(aid|assistance)',
];

export const LOAN_PHRASES = [
  `((${REFUND}|${LOAN_ACTION}) ((кошт*|за|по|зг*|согл*|з|дог*|про|надання|частин*) ){0,5})?(${REPAYABLE_AID_PHRASES.join('|')}|б?пфд|вфп)`,
  `((${REFUND}|відда[юв]) ((?!за )* ){0,4})?([ву] (борг|позику|долг|займы?)|взаймы|позич[аи]*|занима(л|ла)|одолж*)`,
  `(${REFUND}|погаш*) (частин* |${ADJECTIVE} ){0,2}(ф[іи]н* ${AID}|фіндоп*|финпом*|б?пфд|${DEBT_BY_RECEIPT})`,
  `(${REFUND}|${LOAN_ACTION}) ((за|по|зг*|согл*|[зву]|част*|транш*|тіла|тела|осн*|борг*|долг*|заборг*|задолж*|сум*|кошт*|внеск*|платеж*|средств*|безвідс*|${ADJECTIVE}) ){0,5}(${LOAN_CONTRACT}|${LOAN})`,
  LOAN_CONTRACT,
  '^(позика|кредит|за[её]м|займ|овердрафт)',
  `(безвідс|безпроц|беспроц|фінансов|готівков|інвестиційн|пільгов|бізнес)* ${LOAN}`,
  `(видач*|надан*|погаш*) транш*|т[іе]л[оа] ${LOAN}|погаш* (тіла|тела)|транш* кредит*`,
  `(${LOAN}|(interest free |(short|long) term |business )?loan)${NO_FURTHER_NOUN}`,
  '(interest free |(short|long) term )?loan (disburs*|repay*|pay(back|ment|off|out)|return|agr*|contract|principal|tranche|drawdown|proceeds|instal*)',
  '(repayment|disbursement|return|refund|provision|granting) of (the |a )?(loan|principal)|principal (re)?payment',
];

export const LENDER_PHRASES = ['кс|фк|мфо|кредитн* (спілк|союз)*|фінансов* компані*|ломбард'];

/** Only a financial institution grants credit, so such a payment to the owner settles a customer's purchase. */
export const CREDIT_PURCHASE_PHRASES = [
  '^[ос]плат* ((за|по|зг*|з|дог*) ){0,3}кред*',
  'кредит* (* ){0,4}(клієнта|клієнтом|клієнтів|пацієнт*|реєстр*|магазин|за покупку)|кредитн(ими|их) дог*',
];
