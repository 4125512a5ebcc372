import { useEffect } from 'react';

/** Keeps `prefix` at the start of the tab's title, which each page sets for itself. */
export function useTitlePrefix(prefix: string): void {
  useEffect(() => {
    function applyPrefix(): void {
      if (!document.title.startsWith(prefix)) {
        document.title = `${prefix} ${document.title}`;
      }
    }

    applyPrefix();
    const observer = new MutationObserver(applyPrefix);
    observer.observe(document.head, { childList: true, characterData: true, subtree: true });
    return () => {
      observer.disconnect();
      document.title = document.title.replace(prefix, '');
    };
  }, [prefix]);
}
