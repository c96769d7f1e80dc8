import { ADJECTIVE, NO_FURTHER_NOUN } from './grammar';
import { SETTLEMENT_PHRASES } from './income';

export const REFUND =
  '(пов(ерн*|ерта*|рен*|ен+ення|ерен+я|ер| ня)?|возвр*|верну[лв]*|верта(ю|ємо)|povern*|vozvrat|zwrot)';
const REFUND_CAUSE =
  '(помилк*|помил|надмір*|надм|надлишк*|зайво|невірн*|невикорист*|подвійн*|незарах*|переплат*|ошиб*|излишн*|неиспольз*|плат* (інстр*|доруч*|докум*)|п [ді]|без (виконан*|исполнен*))';
const CANCELLATION = '(скасуван*|відмін[аи]|анулюван*|отмен[аы]|cancell?ation)';
const OPERATION = '(операц*|покупк*|плат*|переказ*|перевод*|тран[сз]акц*|оплат*|списан*|авторизац*)';

/** A bank's caption for a cancelled card payment; the merchant's name follows it. */
export const CANCELLATION_CAPTION_PHRASES = [`${CANCELLATION}(?=$|\\s?[.:]|(?<![a-z])\\s[a-z])`];

/** A refund that states why the money came back. */
export const EXPLAINED_REFUND_PHRASES = [
  `${REFUND} ((кошт*|средств*|як|сум*) ){0,2}${REFUND_CAUSE}`,
  `(${CANCELLATION}|відхилен*|скасован*|невиконан*|отклон*) (картков* )?${OPERATION}`,
  `${OPERATION} (відхилено|скасовано|повернуто|повернено|не виконано|отклон[её]н|возвращ[её]н)`,
  '(помилков*|надмір*|зайво|двічі|дважды|ошибочн*|излишне) (оплач*|отриман*|зарах*|перерах*|сплач*|полученн*|перечисл*|уплач*)',
  '(невикорист|неиспольз)* ((залиш|остат|част)* )?(аванс|(перед|пред)о?плат)*',
  'не (зараховано|зачислено)|^відхилено',
  'реверс операц*|рефанд|money back|purchase return|(відшкодуван*|перерах*) (переплати|(помилково|зайво|надмір*) (списан*|сплачен*))|retn|rejt',
  `(reversal|chargeback|credit note)${NO_FURTHER_NOUN}`,
  'сторно|сторнуван*|чарджбеку?|(рах*|сч[её]т|карт*) (отримувач|одержувач|получател)* (закрит(о|ий|а)|закрыт|заблоковано|не існує|не знайдено)|credit voucher|(payment|transaction) (reversed|rejected)',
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
  'не( )?(до)?(надан*|постав*|викон*|якіс*|відповід*|отрим*|достав*|відбу*|відвантаж*|належн*|збіга*|співпад*|підійш*|оказан*|качеств*|лит*)',
  "брак*|дефект*|пошкодж*|скасов*|скасуван*|відмін*|отмен*|відмов*|отказ*|розірв*|расторж*|припинен*|відсутн*|нема(є)?|повернут(ий|і)|повернен(ий|і)|возвращ*|двічі|двойн*|закрит*|заблок*|нез'ясован*|зв'язку|связи",
  '(перед|пред)о?плат*|попер* опл*|аванс*|завдат*|застав*|залог*|забезпечен*|депозит*|(орг)?внеск*|гарантійн* плат*|коміс*|комисс*|премії|підписк*|абонплат*',
  'покупк*|(за|по) (товар*|замовлен*|заказ*)|на повернення|квит(ок|к[аиі]в?)|билет*|брон*|чек*|звірк*|сверк*|перерахунк*|претензі*|рекламаці*|реквізит*|лист(а|у|ом)?',
  'заяв(а|и|і|ою)|заявлени*|гаранті(ї|єю)|пересорт*|нестач*|не (?!передб|нарах)*(но|то|ли|ло|ся|сь)|покупц[юя]|абоненту|орендарю|замовнику|пасажиру',
  'unused|cancel*|duplicate*|twice|mistake|error|overpa*|prepay*|deposit|invalid|incorrect|unknown|closed|unable|short*|damaged|defective|returned|order|subscription|purchase|ticket|booking|refund (of payment|for invoice)',
];

/** A business words the return of a price so. A private customer also «returns money» for goods that they owe for. */
export const PRICE_REFUND_PHRASES = [
  `${REFUND} (${ADJECTIVE} )?(кошт*|грош*|средств*|денег|о?плат*|різниц*|залишк*)(?! (* ){0,5}(послуг|робот|услуг|работ))|refund (for|of|from)`,
];

export const REFUND_PHRASES = [
  ...EXPLAINED_REFUND_PHRASES,
  ...CANCELLATION_CAPTION_PHRASES,
  `${REFUND} ((част*|залишк*|остатк*|ден|гарант*|попер|раніше|ранее|двічі|повторно|${ADJECTIVE}) ){0,3}(д( )?[кс]|замовлен*|заказ*|абонплат*|залишку|брон*|кош*|kosht*|замовник*|депозит*|задатк*|залог*|перевод*|грош*|средств*|денег|сум*|плат*|оплат*|(перед|пред)о?плат*|аванс*|товар*(?! (* ){0,4}(доставк|перевез|відправник))|покупк*|переказ*|завдатк*|вартост*|стоимост*|різниц*|застав*|забезпечен*|*внеск*|коміс*|комисс*|квитк*|билет*|покупц*|покупател*|кл[іи][єе]нт(у|ам|ці|ке|ові))`,
  '((відшкодуван*|компенсац*) ((кошт*|вартост*|клієнт*|покупц*) ){0,2}|кошт* |^)за (повернут*|повернен[иіуе]*|бракован*|неякісн*|ненадан*)',
  `(поверн(ен+я|уто|ено)?|поверта*|возвраща*|возврат|povernen*|refund(ed)?)${NO_FURTHER_NOUN}`,
  // An acquirer starts every row with its mark and the merchant's number.
  '^(cmps|[еэ]квайр[иі]нг|liqpay) (повернен*|возврат*|refund)',
  // A word in Latin letters is the merchant's name.
  '(повернення|возврат)(?=\\s[a-z])',
  `^${REFUND}(?! (борг|заборг|долг|задолж|піддон|відправлен|посилк|вантаж|товар|тар[иа]))|^reversal`,
  `^${CANCELLATION} (поїздк|замовлен|підписк|квитк)*(?=$| $)`,
  '^refund|refund(ed)? (payment|order|invoice)|((pre|over)?payment|order|subscription|fee) refund$',
  'reimbursement of overpa*|(return(ed)?|rtn) (of )?((your|unused) )?(funds|*payment|overpaid|amount|advance|deposit|transfer|wire|mt)|(payment|funds|transfer|fee|deposit) return(ed)?',
];

/** Anywhere in a debit's purpose, these return a customer's money. */
export const CUSTOMER_REFUND_PHRASES = [
  `(?<=[,.:;-]\\s)${REFUND}|(?<!(на|про|щодо) )${REFUND} ((кошт|грош|средств|денег|о?плат)*|*[ая]м)`,
  `(по)?верта(ю|ємо)|возвраща*|(^|(гроші|кошти|деньги) )назад|refund|returned|chargeback|чарджбек*`,
  '(кошт|відшк|компенс)* (* ){0,3}(покупц(ю|еві|ям)|покупателю|кл[іи][єе]нт(у|ці|ке)|замовнику|брак*|неякісн*|скасован*)',
];

/** A credit from the Treasury or the tax service without any of these words may pay for a purchase. */
export const TAX_REFUND_PHRASES = [
  `${REFUND}|${REFUND_CAUSE}|refund|відшкодуван*|висновк*|подат(ок|к[уі]в?)|налог*|зб(ір|ору)|внес*|[єе]п|[єе]св|вз|пдфо`,
];
