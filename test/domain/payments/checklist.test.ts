import { buildChecklist, getChecklistPreview } from '@/domain/payments/checklist';
import { listSettledObligations } from './support';

const TODAY = '2026-10-12';

it('previews the oldest debts and what is due next, and counts the rest', () => {
  const obligations = listSettledObligations({ today: TODAY, statementStartDate: '2025-01-01' });

  const { openItems, hiddenOpenCount } = getChecklistPreview(buildChecklist(obligations, TODAY));

  expect(openItems.map(({ status, dueDate }) => `${status} ${dueDate}`)).toEqual([
    'overdue 2025-01-20',
    'overdue 2025-01-20',
    'overdue 2025-02-20',
    'due 2026-10-19',
    'due 2026-10-20',
  ]);
  expect(hiddenOpenCount).toBe(46);
});

it('lists no tax whose amount is zero', () => {
  const { open, done } = buildChecklist(
    listSettledObligations({ today: TODAY, group: 3, statementStartDate: '2026-07-01' }),
    TODAY,
  );

  expect([...open, ...done].map(({ kind }) => kind)).toEqual(['esv', 'esv', 'declaration']);
});
