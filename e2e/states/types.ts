import type { AppDriver } from '../testing/appDriver';

/** For each state's name, the steps that launch the app and bring it into that state. */
export type ScreenStates = Record<string, (app: AppDriver) => Promise<unknown>>;
