import { CART_STATES } from './cartStates';
import { ENTRY_STATES } from './entryStates';
import { FORM_STATES } from './formStates';
import { HISTORY_STATES } from './historyStates';

export const SCREEN_STATES = { ...CART_STATES, ...ENTRY_STATES, ...FORM_STATES, ...HISTORY_STATES };
