import { ADJECTIVE, NO_FURTHER_NOUN } from './grammar';
import { REFUND } from './refund';

const CONTRACT = '(дог*|угод*)';
const LOAN =
  '(поз[иі]к[аиуо]*|позиці|позичк*|позичен* (кошт*|грош*)|мікропозик*|за[её]м|займ[ау]?|за[её]мн* средств*|ссуд[аыу]|(мікро)?кредит(у|ом|а)?|овердр?|овердрафт*|overdraft|po[sz][yi]k[ayi])';
const LOAN_CONTRACT = `(кред(итн*|ит)? (${CONTRACT}|кошт*|транш*|лін*|лім*|заборг*|средств*|лини*|лимит*)|(?<=(по|за|зг*) )кд|credit (line|facility|repayment)|${CONTRACT} ((про|надання|безвідс*|безпроц*|поворотн*|беспроц*|${ADJECTIVE}) ){0,3}${LOAN})`;
const DEBT_BY_RECEIPT = '(борг*|долг*|кошт*) (за|по|зг*) р[оа][зс]писк*';
const LOAN_ACTION =
  '((авто)?погаш*|погас*|закритт*|відда[юв]|отда[юл]|оказан*|[ос]плат*|опл|надан*|видач*|вибірк*|выдач*|предоставлен*|отриман*)';
const AID = '((фін)?доп(ом*| г[аиу])?|(фин)?пом(ощ*)?|dopomo*)';
const REPAYABLE = '(повор*|пов|зворотн*|возвратн*|возвр|povorotn*)';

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
