/// <reference types="vite-plugin-pwa/vanillajs" />
import { registerSW } from 'virtual:pwa-register';

/** The page reloads when the service worker of a new deployment has cached all its files. */
export function registerServiceWorker(): void {
  registerSW({
    immediate: true,
    onRegisteredSW(_url, registration) {
      // A browser checks on navigation only, and an installed app can stay open for the whole festival.
      document.addEventListener('visibilitychange', () => {
        // The check rejects without a connection. The next one repeats it.
        if (!document.hidden) registration?.update().catch(() => undefined);
      });
    },
  });
}
