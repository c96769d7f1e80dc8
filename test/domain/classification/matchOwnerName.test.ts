import { matchOwnerName } from '@/domain/classification/matchOwnerName';
import { parsePartyName } from '@/domain/classification/parsePartyName';

it.each([
  ['Умовна Мар’яна Євгенівна', "ФОП УМОВНА МАР'ЯНА ЄВГЕНIВНА", 'full'],
  ['Умовна Мар’яна Євгенівна', 'Maryana Umovna', 'full'],
  ['Умовна Мар’яна Євгенівна', 'UMOVNA MARIANA YEVHENIVNA', 'full'],
  ['Щербань Юлія Олексіївна', 'Julia Scherban', 'full'],
  ['Хоменко Олександр Ілліч', 'Olexandr Khomenko', 'full'],
  ['Євтушенко Юрій', 'Yevtushenko Yurii', 'full'],
  ['Цимбал Юрій', 'Tsymbal Iurii', 'full'],
  ['Кравець Євген Петрович', 'Kravets Ievgen', 'full'],
  ['Демченко-Тестова Олена Ігорівна', 'Олена Демченко-Тестова', 'full'],
  ['Тестенко Сергій', 'Тестенко Сергій Іванович', 'full'],
  ['Тестенко Сергій Іванович', 'ФОПТестенко Сергій', 'full'],
  ['Тестенко Сергій Іванович', 'Тестенко Серг. Ів.', 'initials'],
  ['Щербань Юлія Олексіївна', 'Shcherban Yu. O.', 'initials'],
  ['Тестенко Сергій Іванович', 'TECTEHKO C.I.', 'initials'],
  ['Хоменко Олександр Ілліч', 'Хоменко Александр', 'similar'],
  ['Хоменко Олександр Ілліч', 'Хоменко Олександра', 'similar'],
  ['Тестенко Сергій Іванович', 'Тестенко І. С.', 'none'],
  ['Тестенко Сергій Іванович', 'Тестенко Сергій Петрович', 'none'],
  ['Тестенко Сергій Іванович', 'ТОВ Тестенко Сергій', 'none'],
  ['Демченко-Тестова Олена Ігорівна', 'Демченко Олена', 'none'],
  ['Тестенко Сергій Іванович', '', 'none'],
])('matches the owner %s with "%s" as %s', (ownerName, name, expected) => {
  expect(matchOwnerName(parsePartyName(name), ownerName)).toBe(expected);
});
