import type { Prefs } from './app-state';
import { saveValue } from './persistence';
import type { Runtime } from './runtime';
import { PREFS } from './stored-formats';

export function updatePrefs(runtime: Runtime, changes: Partial<Prefs>): void {
  const prefs = { ...runtime.store.getState().prefs, ...changes };
  runtime.store.setState({ prefs });
  saveValue(runtime, PREFS, prefs);
}
