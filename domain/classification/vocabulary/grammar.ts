/** Any adjective or participle in the genitive, as in `повернення гарантійного платежу`. */
export const ADJECTIVE = '*(ого|ої|их|ой|ых)';

/** Follows a noun that stands alone, so that `кредит згідно договору` matches and `кредит плюс` does not. */
export const NO_FURTHER_NOUN = `(?=$|\\s?[.,:;/()№#"«\\d]|\\s[-–—]| ($|(за|по|від|от|на|під|для|до|зг|згід*|согл*|відп|відповідно|дог|догов*|у|в|з|із|без|через|банком|продавцем|постачальником|отримувачем|*ed|строком|терміном|сроком|фоп|засновник*|працівник*|члену|due|of|for|from|to|under|per|as|acc*|ref|no|id)( |$)))`;

/** What follows one of these is the topic of some work, as in `стаття про кредити`. */
export const TOPIC_WORDS = ['про|щодо|стосовно|питан*|тему|вопрос*|about|regarding'];

/** Words that can precede the subject of a payment without becoming the subject themselves. */
export const INTRODUCTORY_WORDS = [
  'перерах*|зарах*|нарах*|переказ*|(авто)?спис*|переміщ*|перемещ*|надходж*|надан*|вида[чн]*|вибірк*|випла[тч]*|отриман*|виведен*|внес*|поповнен*|утриман*',
  'розрахун*|бізнес|да(ю|в|ла)|знятт*|округлен*|рефінансуван*|здійснен*|проведен*|виконан*|погаш*|відшкодуван*|фінансуван*|доручен*|скасован*|розірван*|коригуван*|корректировк*|booking|order|ticket',
  'пополнен*|выдач*|перечисл*|зачисл*|перевод*|предоставл*|выплат*|поступл*|получен*|плат[іе]ж*|переплат*|використан*|резерв*|операц*',
  'кошт(и|ів|ами)?|грош*|средств*|сумм?[аиы]|грив(н*|ен*)?|грн?|uah|[еэ]кв|[еэ]кв[іи]в*|транш*|частин[аи]|решт[аи]|залиш*|кл[іи][єе]нт*|фоп|фін|фин',
  'частк*|безвідс*|безпроц*|беспроц*|(перш|друг|трет)(ий|ій|а|я)',
  'згідно|зг|согласно|за|по|від|от|для|на|з|до|[ву]|рахун(ок|ку)|кредитуван*|дог|догов*|заяв*|лист(а|у|ом)?',
  'customer|client|shareholder|narr|rfb|roc|full|transfer|payment|card|purchase|merchant|proceeds|funds|from|of|for|under|the',
];

/** A purpose that starts so describes a movement of money. One that starts with a bare noun may be the title of some work. */
export const POSTING_PHRASES = [
  '^(перерах|зарах|надходж|надан|видач|видан|вибірк|отриман|виплат|поверн|поверта|погаш|перечисл|зачисл|предоставл|выдач|выплат|возвр)*',
  '^(транш|кошти|гривн[яіа])',
];

export const CONTRACT_PHRASES = ['дог|догов*|контракт*'];

/** Starts the clause that says what borrowed money will be spent on. */
export const GOAL_PHRASES = [
  "(для|на|з метою)(?! ((поточн*|банківськ*) )?(карт(у|к*)|сто|рах*|сч[её]т|користь|ім'я|суму|зарахуван*|підставі)(?![а-я]))",
];
