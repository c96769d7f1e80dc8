import { parseFormAmount, parseReturnForm } from '@/domain/filings/parseReturnForm';

it('reads a form from another program, with nil and empty elements', () => {
  const xml = `<DECLAR xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance">
    <DECLARHEAD><C_DOC>F01</C_DOC><C_DOC_SUB>033</C_DOC_SUB><C_DOC_VER>9</C_DOC_VER></DECLARHEAD>
    <DECLARBODY>
      <HTEL/><T1RXXXXG1S ROWNUM="1">01.11</T1RXXXXG1S><R012G3>-0.05</R012G3><R023G3 xsi:nil="true"/>
    </DECLARBODY>
  </DECLAR>`;

  expect(parseReturnForm(xml)).toEqual({ code: 'F0103309', fields: { R012G3: '-0.05' }, rows: [{ G1S: '01.11' }] });
});

it.each([
  ['another document', () => parseReturnForm('<html></html>')],
  ['a malformed amount', () => parseFormAmount('1,5')],
])('reports %s as an unreadable return', (_name, parseInput) => {
  expect(parseInput).toThrow(expect.objectContaining({ code: 'reports.errors.unreadableReturn' }));
});
