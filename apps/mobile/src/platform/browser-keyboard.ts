const ARROW_STEPS: Record<string, number> = { ArrowLeft: -1, ArrowUp: -1, ArrowRight: 1, ArrowDown: 1 };

function findAdjacentRadio(radio: HTMLElement, step: number): HTMLElement | undefined {
  const radios = [...(radio.closest('[role=radiogroup]')?.querySelectorAll<HTMLElement>('[role=radio]') ?? [])];
  return radios.at((radios.indexOf(radio) + step) % radios.length);
}

function findKeyTarget({ target, key }: KeyboardEvent): HTMLElement | undefined {
  if (!(target instanceof HTMLElement)) return undefined;
  if (key === ' ' && target.matches('[role=radio], [role=checkbox]')) return target;
  const step = ARROW_STEPS[key];
  return step && target.matches('[role=radio]') ? findAdjacentRadio(target, step) : undefined;
}

/** react-native-web activates radios and checkboxes only with Enter. This adds the standard Space and arrow keys. */
export function handleChoiceKey(event: KeyboardEvent): void {
  // Alt+ArrowLeft and Meta+ArrowLeft are the browser's back action.
  const control = event.altKey || event.metaKey ? undefined : findKeyTarget(event);
  if (!control) return;
  event.preventDefault();
  control.focus();
  control.click();
}
