import { useEffect } from 'react';

/** Writes each new `message` to the page's live region. react-native-web's announceForAccessibility does nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    const liveRegion = document.getElementById('announcements');
    if (!message || !liveRegion) return undefined;
    liveRegion.textContent = message;
    return () => liveRegion.replaceChildren();
  }, [message]);
}
