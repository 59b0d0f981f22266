import { findCrossedThreshold, getBudgetState } from './budget';

test.each([
  [5000, null, 'none'],
  [0, 1, 'normal'],
  [2399, 3000, 'normal'],
  [2400, 3000, 'warning'],
  [3000, 3000, 'warning'],
  [3001, 3000, 'over'],
  [799, 999, 'normal'],
  [800, 999, 'warning'],
])('a total of %i with a budget of %s is %s', (totalYen, budgetYen, expectedState) => {
  expect(getBudgetState(totalYen, budgetYen)).toBe(expectedState);
});

test.each([
  ['normal', 'warning', 'warning'],
  ['normal', 'over', 'over'],
  ['warning', 'over', 'over'],
  ['warning', 'warning', null],
  ['over', 'over', null],
  ['over', 'warning', null],
  ['none', 'none', null],
])('a change from %s to %s crosses %s', (previousState, nextState, expectedThreshold) => {
  expect(findCrossedThreshold(previousState, nextState)).toBe(expectedThreshold);
});
