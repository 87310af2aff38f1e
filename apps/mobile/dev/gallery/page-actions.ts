const TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 20;

export async function waitForElement(findElement: () => HTMLElement | undefined, description: string) {
  for (let elapsedMs = 0; elapsedMs < TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    const element = findElement();
    if (element) return element;
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
}

function findControl(name: string): HTMLElement | undefined {
  return [...document.querySelectorAll<HTMLElement>('button, [role], input')].find(
    (element) => element.checkVisibility() && (element.ariaLabel ?? element.textContent) === name,
  );
}

export async function pressControl(name: string): Promise<void> {
  (await waitForElement(() => findControl(name), `the control "${name}"`)).click();
}

export async function typeText(fieldName: string, text: string): Promise<void> {
  (await waitForElement(() => findControl(fieldName), `the field "${fieldName}"`)).focus();
  // Unlike an assignment to `value`, this fires the input event that React listens for.
  document.execCommand('insertText', false, text);
}
