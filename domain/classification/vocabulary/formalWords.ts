// The closed vocabulary of payment paperwork. No word here names goods or work, so a stem must not cover one that does:
// `карт*` would cover «картина», and `банк*` «банкет».
import { memoize } from '../../memoize';
import { createPhrasePattern } from '../phrasePatterns';
import { BANK_PHRASES } from './banks';
import { EXCHANGE_WORDS } from './exchange';
import { INTRODUCTORY_WORDS } from './grammar';

const FUNCTION_WORDS = [
  "без|через|після|при|про|між|під|або|які|яка|який|щодо|тому|числі|раніше|ранее|после|между|том|числе|зв'?язку|язку|связи|метою|інш*|друг(ой|ом|ого)",
  'відп|відповідно|згід*|согл|підстав*|обсязі|основ*|умов*|користь|сво*|свій|мо(ї|и|я|ю|є|єї|го|їх|ей|его)|мій|собі|себе|ваш*|власн*|особист*|дякую|спасибо',
  'and|per|via|due|with|without|between|your|our|own|other|another|acc|according|dated?',
];

const DOCUMENT_WORDS = [
  'угод*|контракт*|розписк*|расписк*|письм[оау]|реєстр(у|ом)?|чек(а|у|ом)?|док|документ(а|у|ом)?|інструкці*|рішенн*|протокол*|зборів|грант(у|ом)?|позиці*|вирахуван*|мінусом|урахуван*|наказ*|постанов(а|и|ою)|розпоряджен*',
  'висн*|звірк*|сверк*|номер(ом)?|код(ом)?|реф|референс*|реквізит*|програм(а|и|і|ою)|тариф*|дод|додатк(ов*|у)|заявк*|поручен*|сделк*|ордер*|тікет',
  'agr|agreement|contract|ref|reference|request|application|iban|мфо|іпн|рнокпп|єдрпоу|сеп|нбу|кму|пку|україн[иі]|сша',
];

const PERIOD_WORDS = [
  'січ(ень|н*)|лют(ий|ого|ому)|берез(ень|н*)|квіт(ень|н[яі])|трав(ень|н*)|черв(ень|н*)|лип(ень|н*)|серп(ень|н*)|верес(ень|н*)|жовт(ень|н*)|листопад*|груд(ень|н[яі])',
  'январ*|феврал*|марта?|апрел*|ма[йя]|июн*|июл*|август*|сентябр*|октябр*|ноябр*|декабр*',
  'january|february|march|april|may|june|july|august|september|october|november|december|months?|years?|term',
  'рік|рок(у|и|ів)|года?|квартал*|міс|місяц*|мес|месяц*|дн(і|ів|я|ей)|період*|период*|строк*|срок*|термін(у|ом|и)?|дат[аиі]|кінц[яі]|закінчен*|дії',
];

const MONEY_WORDS = [
  'рах|рахун*|сч[её]т*|карт(а|и|ы|у|і|е|ою|ами|к*|ок|очк*)?|банк(у|а|ом|и|ами|івськ*)?|(моно|приват|ощад)(банк*|у)|сум(і|ою|е)?|розмір*|цін[аиі]|размер*|баланс[уі]?',
  '([ос]|у)плат*|сплач*|уплач*|плат(іж*|еж*)?|поверн*|поверта*|возвр*|перекид*|перекин*|перев(ів|ела|еден*)|поповн*|вивід|вывод|заощаджен*|обіг*|оборотн*|остат*|капіталізац*',
  'ком|коміс*|комисс*|відсот(ок|к*)|процент*|ставк[аиоу]*|річних|депозит*|вклад(у|ом|а|н*)?|кредит(у|ом|а|и|н*)?|кред|позик*|займ[ау]?|овердрафт*|ліміт*|ліні[яїює]*|тіла',
  'кешбек*|дивіденд*|прибутк*|страхов*|страхуван*|поліс*|акт(у|а|ом)?|випадк*|каско|осцпв*|дтп|залитт*|затоплен*|пожеж[аіую]|крадіжк*|збитк*|майн[оа]|пошкоджен*|справ[аиіо]*|фінансов*|тимчасов*|цільов*|частков*|безвідс*|грошов*|овернайт|помилк*|зайво|надмір*|надлишк*|ошибочн*|излишне|закритт*',
  'онлайн|online|застосун*|додаток|приложени*|результат*|торг(ів|ах)|систем[аиіу]|інтернет|відділенн*',
  'крос|ринк[уи]|міжбанк*|спот|покритт*|безгот*|іноз*|вільн*|покупк*|пдв|ндс|передб*|предусмотр*|додану|вартість|обкладається|оподатков*|облагается',
  'подат(ок|к*)|налог*|зб(ір|ору)|єсв|пдфо|бюджет*|дох(ід|од*)|діяльност*|деклараці*|дпс',
  'perekaz*|perevod|popovn*|popoln*|ra[kx]?hun*|kosht*|vlasn*|sobstv*|sredstv*|kart[kuy]*',
  'accounts?|cards?|bank|balance|amount|money|top|topup|replenishment|business|partial|personal|financial|internal|additional|annual|monthly|tranche|current|main|savings|deposit|interest|loan|principal|free|tax|taxes|vat|fees?|swift|refund|return|spot|tod|tom|foreign',
];

const ADJECTIVES = [
  '(поточн|текущ|транзитн|накопичувальн|ощадн|валютн|доларов|долларов|єврови|євровог|національн|банковск|расч[её]тн|закрит|відкрит|собственн|личн|особов|польськ|швейцарськ|канадськ|британськ|американськ|стерлінг)*|нов(ий|ого|ому)',
  '(комерційн|договірн|спеціальн|офіційн|ринков|пільгов|фіксован|узгоджен|погоджен|індивідуальн|свободн|иностр|безнал|електронн|автоматичн|дострок|внутрішн)*',
  "(генеральн|відновлюв|невідновлюв|короткострок|довгострок|поворотн|возвратн|остаточн|останн|чергов|щоміс|щоденн|середн|мінімальн|загальн|обов'язков|тестов)*|повн(ий|е|ому|а|ої|істю)",
  '(єдин|військов|соціальн|державн|місцев|господарськ|гарантійн|невикорист|неиспольз|невірн|невдал|неуспішн|неправильн|подвійн|дубльован|знят)*|чист(ий|ого)',
  '(accru|prorat|earn|receiv|credit|debit|transferr|return|refund|approv|issu)ed|paid|commercial|purpose|official',
];

const PARTY_WORDS = [
  'фізичн*|фізособ*|физ|физическ*|лицо|приватний|предприним*|відправник|отправитель|private|individual|entrepreneur|sole|proprietor|payer|sender',
  'отримувач*|одержувач*|получател*|платник*|плательщик*|позичальник*|засновник*|учасник*|абонент*|член[уа]|спілки|підприєм(ець|ц*|ницьк*)|фіз|особ[аиі]|тов|ооо|спд|флп|fop',
];

const FORMAL_WORD_PATTERN = createPhrasePattern([
  ...INTRODUCTORY_WORDS,
  ...FUNCTION_WORDS,
  ...ADJECTIVES,
  ...DOCUMENT_WORDS,
  ...PERIOD_WORDS,
  ...MONEY_WORDS,
  ...PARTY_WORDS,
  ...BANK_PHRASES,
  ...Object.values(EXCHANGE_WORDS).flat(),
]);
const INTRODUCTORY_WORD_PATTERN = createPhrasePattern(INTRODUCTORY_WORDS);

/** Any adjective can precede a subject, but only the listed ones are formal: a surname or a brand can end the same. */
const ADJECTIVE_ENDING_PATTERN = /(([^аеиіоуя]н|ов|ськ)(ий|ій|а|е|і|у|ого|ої|их|ый|ая|ое|ые|ой|ых)|ed|al|ary|ly)$/;
const MAX_ABBREVIATION_LENGTH = 2;

export const isIntroductoryWord = memoize(
  (word: string) => INTRODUCTORY_WORD_PATTERN.test(word) || ADJECTIVE_ENDING_PATTERN.test(word),
);

export const isFormalWord = memoize(
  (word: string) => word.length <= MAX_ABBREVIATION_LENGTH || FORMAL_WORD_PATTERN.test(word),
);
