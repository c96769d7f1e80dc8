import { openStatement } from '@/domain/statements/openStatement';
import { completeTask } from '@/domain/task';
import { describeStatement, encodeLines, parseLines } from './support';

const OWN_IBAN = 'UA373052990000026009999000001';
const CLIENT_IBAN = 'UA533052990000026009999000101';
const SUPPLIER_IBAN = 'UA153003350000026009999000104';

/** Layouts that no fixture has. Each holds the same credit and debit. */
const LAYOUTS = {
  'A-Bank': [
    `Виписка за рахунком ФОП Тестенко Сергій ${OWN_IBAN} UAH за період з 01.03.2026-31.03.2026`,
    'Дата операції,Час операції,№ платежу,Тип операції,Контрагент,ЄДРПОУ/РНОКПП контрагента,IBAN Контрагента,Призначення платежу,"Сума, грн",Залишок після операції в валюті рахунку',
    `05.03.2026,10:00,1,Вхідна,ТОВ Приклад,99000011,${CLIENT_IBAN},Послуги,"1200,50","1200,50"`,
    `16.03.2026,11:00,2,Вихідна,ПП Оренда,99000034,${SUPPLIER_IBAN},Оренда,"-350,00","850,50"`,
  ],
  Ukrgasbank: [
    'DATA_VYP;MFO;AC;OKPO;NAME;ND;DATA_D;DK;MFO_KOR;AC_KOR;OKPO_KOR;NAME_KOR;CUR_TAG;CUR_CODE;CUR_RATE;AC_CUR_TAG;AccountCur;SUM_PD_NOM;SUM_PD_EQ;PURPOSE;IN_RST_NO;IN_RST_EQ;OUT_RST_NO;OUT_RST_EQ;DB_SUM_NOM;CR_SUM_NOM;DB_SUM_EQ;CR_SUM_EQ;DAT_OST_OB;DB_IBAN;CR_IBAN',
    `05.03.2026;320478;26009999000001;9900000114;Тестенко;1;04.03.2026;1;305299;${CLIENT_IBAN};99000011;ТОВ Приклад;UAH;980;1;UAH;UAH;1200.50;1200.50;Послуги;0;0;850.50;850.50;350.00;1200.50;350.00;1200.50;01.03.2026;${OWN_IBAN};${CLIENT_IBAN}`,
    `16.03.2026;320478;26009999000001;9900000114;Тестенко;2;15.03.2026;2;300335;${SUPPLIER_IBAN};99000034;ПП Оренда;UAH;980;1;UAH;UAH;350.00;350.00;Оренда;0;0;850.50;850.50;350.00;1200.50;350.00;1200.50;01.03.2026;${OWN_IBAN};${SUPPLIER_IBAN}`,
  ],
  'iBank in Russian': [
    'ЕГРПОУ;МФО;Счет;Валюта;Дата операции;Код операции;МФО банка;Название банка;Счет корреспондента;ЕГРПОУ корреспондента;Корреспондент;Номер документа;Дата документа;Дебет;Кредит;Назначение платежа;Гривневое покрытие',
    `9900000114;300335;${OWN_IBAN};UAH;05.03.2026 10:00;1;305299;Банк;${CLIENT_IBAN};99000011;ТОВ Приклад;1;04.03.2026;0;1200.50;Услуги;1200.50`,
    `9900000114;300335;${OWN_IBAN};UAH;16.03.2026 10:00;1;300335;Банк;${SUPPLIER_IBAN};99000034;ПП Оренда;2;15.03.2026;350.00;0;Аренда;350.00`,
  ],
  'Ukrsibbank, with quoted headers and a Latin i': [
    '"Дата документа";"Дата операцiї";"Кореспондент";"Дебет";"Кредит";',
    '04.03.2026;05.03.2026 10:00;"ТОВ Приклад";;1200.50;',
    '15.03.2026;16.03.2026 10:00;"ПП Оренда";350.00;;',
  ],
  'Credit Agricole': [
    'DOCUMENT_DATE;DOCUMENT_AMT_DT_UAH;DOCUMENT_AMT_CT_UAH;DOCUMENT_DETAIL;COUNTERPART_NAME;COUNTERPART_TAX',
    '05.03.2026;;1200.50;Послуги;ТОВ Приклад;99000011',
    '16.03.2026;350.00;;Оренда;ПП Оренда;99000034',
  ],
  'Oschadbank, in capitals and tabs': [
    'ДАТА ВАЛЮТУВАННЯ\tДЕБЕТ\tКРЕДИТ\tНАЙМЕНУВАННЯ КОРЕСПОНДЕНТА',
    '5 березня 2026\t-\t1 200,50\tТОВ Приклад',
    '16 березня 2026\t350,00\t-\tПП Оренда',
  ],
  'Sense cards, with a header per card': [
    'Виписка за період',
    'Картка 1111',
    'Дата і час;Статус;Тип;Деталі;Адреса;MCC;Cума списання;Cума зарахування',
    '05.03.26 10:00;Виконано;Переказ;ТОВ Приклад;;4829;;1200,50',
    '',
    'Картка 2222',
    'Дата і час;Статус;Тип;Деталі;Адреса;MCC;Cума списання;Cума зарахування',
    '16.03.26 10:00;Виконано;Покупка;ПП Оренда;Київ;6513;-350,00;',
  ],
  'Privat24 cards': [
    'Дата;Категорія;Картка;Опис операції;Сума в валюті картки;Валюта картки;Сума в валюті транзакції;Валюта транзакції;Залишок на кінець періоду;Валюта залишку',
    '05.03.2026 10:00:00;Зарахування;1111;ТОВ Приклад;1200.5;UAH;1200.5;UAH;1200.5;UAH',
    '16.03.2026 10:00:00;Житло;1111;ПП Оренда;-350;UAH;8;USD;850.5;UAH',
  ],
  'payer and recipient columns': [
    'Дата|Платник|Код платника|Отримувач|Код отримувача|Д/К|Сума',
    '2026-03-05|ТОВ Приклад|99000011|Тестенко|9900000114|К|1.200,50',
    '2026-03-16|Тестенко|9900000114|ПП Оренда|99000034|Д|350,00',
  ],
  'English, with a balance before the amount': [
    'Balance,Posting Date,Payee,Amount',
    '"1,200.50",03/05/2026,ТОВ Приклад,"1,200.50"',
    '850.50,03/16/2026,ПП Оренда,(350.00)',
  ],
  'a header of two rows with numbered columns': [
    'Дата;Контрагент;;Обороти;',
    ';Код;Назва;Дебет;Кредит',
    '1;2;3;4;5',
    '05.03.2026;99000011;ТОВ Приклад;;1200,50',
    '16.03.2026;99000034;ПП Оренда;350,00;',
    ';;;350,00;1200,50',
  ],
  'an unnamed direction column': [
    'Дата;Сума;;Контрагент',
    '05.03.2026;1200,50;CR;ТОВ Приклад',
    '16.03.2026;350,00;DR;ПП Оренда',
  ],
  'a signed Дебет/Кредит column and the time first': [
    'Час і дата;Дебет/Кредит;Від кого/Кому',
    '10:15 05.03.2026;1200,50;ТОВ Приклад',
    '11:00 16.03.2026;-350,00;ПП Оренда',
  ],
  'amounts with and without VAT, and an unknown name column': [
    'Дата;Сума без ПДВ;Сума з ПДВ;Хто;Призначення',
    '05.03.2026;1000,42;1200,50;ТОВ Приклад;Послуги',
    '16.03.2026;-291,67;-350,00;ПП Оренда;Оренда',
  ],
  'unknown headers': [
    'Nr;Kiedy;Saldo;Kwota;Kto',
    '71;05.03.2026;6200,50;1200,50;ТОВ Приклад',
    '72;16.03.2026;5850,50;-350,00;ПП Оренда',
  ],
  'NovaPay positions with no header': [
    `1;05.03.2026;${CLIENT_IBAN};ТОВ Приклад;99000011;;Оплата за послуги;;;;1200,50`,
    `2;16.03.2026;${SUPPLIER_IBAN};ПП Оренда;99000034;;Оренда за березень;;350,00;;`,
  ],
};

it.each(Object.entries(LAYOUTS))('reads %s', (_name, lines) => {
  expect(describeStatement(parseLines(lines))).toEqual([
    '2026-03-05 120050 UAH ТОВ Приклад',
    '2026-03-16 -35000 UAH ПП Оренда',
  ]);
});

it.each(['A-Bank', 'Ukrgasbank', 'iBank in Russian'])('tells the owner from the counterparty in %s', (name) => {
  expect(parseLines(LAYOUTS[name]).rows[0]).toMatchObject({
    accountIban: OWN_IBAN,
    counterpartyIban: CLIENT_IBAN,
    counterpartyTaxId: '99000011',
  });
});

it('takes the tax ID of the payer for a credit and of the recipient for a debit', () => {
  const { rows } = parseLines(LAYOUTS['payer and recipient columns']);

  expect(rows.map((row) => row.counterpartyTaxId)).toEqual(['99000011', '99000034']);
});

it('does not give counterparties a bare tax ID that repeats on every row', () => {
  const { rows } = parseLines([
    'Дата;Сума;Контрагент;ЄДРПОУ',
    '05.03.2026;1,00;ТОВ Приклад;9900000114',
    '06.03.2026;2,00;ТОВ Інше;9900000114',
  ]);

  expect(rows.map((row) => row.counterpartyTaxId)).toEqual([undefined, undefined]);
});

it('does not take the recipient of every credit for its counterparty', () => {
  const statement = parseLines([
    'Дата;Сума;Отримувач;Призначення',
    '05.03.2026;1,00;Тестенко;Послуги',
    '06.03.2026;2,00;Тестенко;Товар',
  ]);

  expect(describeStatement(statement)).toEqual(['2026-03-05 100 UAH Послуги', '2026-03-06 200 UAH Товар']);
});

it('marks columns that only their contents identify', () => {
  expect(completeTask(openStatement(encodeLines(LAYOUTS['unknown headers']))).isDetectedByContents).toBe(true);
});
