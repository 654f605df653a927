import { getNodeRisk, getProjectHighlight } from './risks.js';

const today = '2027-01-11';

test.each([
  ['2027-01-10', 99, 'overdue'],
  ['2027-01-10', 100, null],
  ['2027-01-18', 79, 'due_soon'],
  ['2027-01-18', 80, null],
  ['2027-01-19', 0, null],
  [null, 0, null],
])('a node due %s at %i percent has risk %s', (dueDate, percent, expectedRisk) => {
  expect(getNodeRisk({ dueDate }, percent, today)).toBe(expectedRisk);
});

describe('getProjectHighlight', () => {
  const lateDelivery = { status: 'pending', dueDate: '2027-01-10' };

  function getHighlight(projectOverrides, deliveries = []) {
    const project = { status: 'in_post', deliveryDate: '2027-03-01', ...projectOverrides };
    return getProjectHighlight({ project, percent: 91, deliveries, today });
  }

  test('is null for a project on track', () => {
    expect(getHighlight({})).toBeNull();
  });

  test('ranks a rejection above an overdue delivery', () => {
    expect(getHighlight({}, [lateDelivery, { status: 'rejected' }])).toEqual({
      label: '1 rejected',
      tone: 'danger',
    });
  });

  test('warns of an unfinished project that is due tomorrow', () => {
    expect(getHighlight({ deliveryDate: '2027-01-12' })).toEqual({
      label: 'Due tomorrow',
      tone: 'warning',
    });
  });

  test('is null for a delivered project', () => {
    expect(getHighlight({ status: 'delivered' }, [lateDelivery])).toBeNull();
  });
});
