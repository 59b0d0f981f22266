export type BudgetState = 'none' | 'normal' | 'warning' | 'over';

export interface BudgetStatus {
  totalYen: number;
  budgetYen: number | null;
  state: BudgetState;
}

export function getBudgetState(totalYen: number, budgetYen: number | null): BudgetState {
  if (budgetYen === null) return 'none';
  if (totalYen > budgetYen) return 'over';
  return totalYen * 5 >= budgetYen * 4 ? 'warning' : 'normal';
}

export function createBudgetStatus(totalYen: number, budgetYen: number | null): BudgetStatus {
  return { totalYen, budgetYen, state: getBudgetState(totalYen, budgetYen) };
}

/** Returns the state that a change of the total entered by crossing 80% or 100% upwards. */
export function findCrossedThreshold(
  previousState: BudgetState,
  nextState: BudgetState,
): 'warning' | 'over' | null {
  if (nextState === 'over' && previousState !== 'over') return 'over';
  return nextState === 'warning' && previousState === 'normal' ? 'warning' : null;
}
