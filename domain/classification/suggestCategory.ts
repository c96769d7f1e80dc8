import { memoize } from '../memoize';
import type { ExpenseCategory } from '../transactions/expenseCategories';
import { createPhraseFinder } from './phrasePatterns';
import type { RowText } from './readRowText';

/** ISO 18245 merchant category codes. */
const MCC_LISTS: [ExpenseCategory, number[]][] = [
  ['software', [4816, 5734, 5815, 5816, 5817, 5818, 7372, 7375]],
  ['equipment', [5021, 5044, 5045, 5065, 5072, 5251, 5712, 5722, 5732, 5946]],
  ['marketing', [2741, 7311, 7333]],
  ['transport', [4111, 4112, 4121, 4131, 4214, 4215, 4511, 4784, 4789, 5533, 5541, 5542, 7512, 7523, 7538, 9402]],
  ['utilities', [4900]],
  ['communication', [4812, 4814, 4899]],
  ['rent', [6513]],
  ['education', [5942, 8220, 8241, 8244, 8249, 8299]],
  ['food', [5411, 5441, 5451, 5462, 5499, 5811, 5812, 5813, 5814]],
  ['goods', [5085, 5099, 5111, 5131, 5137, 5199, 5200, 5211, 5300, 5943]],
  ['services', [7338, 7349, 7379, 7392, 7399, 8111, 8931, 8999]],
];

const CATEGORIES_BY_MCC = new Map(
  MCC_LISTS.flatMap(([category, codes]) => codes.map((mcc) => [mcc, category] as const)),
);

const findSpecificCategory = createPhraseFinder({
  bankFees: [
    'коміс*|комисс*|ком банк*|рко|дебетуван*|(обслуг*|веден*) (рахунк*|карт*)|розрахунково касов*|відсотк*|bank fees?',
  ],
  salary: ['зарплат*|заробітн*|заработн*|зп|відпускн*|лікарнян*|salary|payroll'],
  software: [
    'хостинг*|домен*|ліцензі*|підписк*|програмн*|(оренд* )?сервер*|hosting|cloud|software|subscription|licen[cs]e',
    'github|adobe|figma|jetbrains|microsoft|aws|openai|notion|zoom|google workspace',
  ],
  rent: ['(суб)?оренд*|аренд*|коворкінг*|rent|coworking'],
  marketing: ['реклам*|маркетинг*|просуван*|smm|seo|ads|advertising|facebk|facebook'],
  utilities: [
    'комунальн* (послуг*|плат*)|коммунальн*|електроенерг*|водопостач*|теплопостач*|опален*|газ|водоканал*|енергозбут*',
  ],
  communication: [
    "послуг* зв'язку|зв'язок|інтернет(?! магазин*)|телеком*|мобільн*|київстар|kyivstar|vodafone|lifecell",
  ],
  transport: [
    'транспорт*|перевез*|доставк*|пальн*|палив*|бензин*|азс|таксі|нова пошта|укрпошт*|укрзалізниц*|uber|uklon|bolt',
  ],
  equipment: ["обладнан*|оборудован*|технік[ауи]|ноутбук*|комп'ютер(и|а|ів)?|монітор(и|а)?|принтер*|мебл*|інструмент*"],
  education: ['навчан*|обучен*|курси|тренінг*|семінар*|конференці*|course|training'],
  food: ["кав'ярн*|кафе|ресторан*|харчуван*|обід*"],
});

/** Nearly every purpose says "goods" or "services", so these apply only when nothing more specific does. */
const findGeneralCategory = createPhraseFinder({
  goods: ['товар*|матеріал*|материал*|сировин*|продукці*|продукт*|пакуван*|упаков*|папір|канц*|накладн*|goods'],
  services: [
    'послуг*|услуг*|робот*|работ*|консульт*|бухгалтер*|юридичн*|розробк*|дизайн*|підготовк*|ремонт*|services?',
  ],
});

/** A utility joins its city to these words, as in «Київводоканал». */
const UTILITY_NAME_PATTERN = /водоканал|енергозбут/;

const findCategoryByName = memoize((foldedName: string) =>
  UTILITY_NAME_PATTERN.test(foldedName) ? 'utilities' : findSpecificCategory(foldedName)?.kind,
);

export function suggestCategory(mcc: number | null | undefined, { purpose, party }: RowText): ExpenseCategory {
  return (
    CATEGORIES_BY_MCC.get(mcc ?? 0) ??
    findSpecificCategory(purpose)?.kind ??
    findCategoryByName(party.foldedText) ??
    findGeneralCategory(purpose)?.kind ??
    'other'
  );
}
