import { useEffect, useRef, type ReactNode } from 'react';

/** After a navigation, the focus returns to the control that last had it, or else moves to the page's heading. */
function moveFocusInto(page: HTMLElement, previousTarget: HTMLElement | undefined): void {
  if (page.contains(document.activeElement)) return;
  const target = previousTarget?.isConnected ? previousTarget : page.querySelector('h1');
  if (target?.matches('h1')) target.tabIndex = -1;
  target?.focus({ preventScroll: true });
}

interface PageProps {
  isActive: boolean;
  /** False after a page load, which leaves the focus at the start of the document. */
  hasNavigated: boolean;
  children: ReactNode;
}

/** Keeps an inactive screen laid out, so that its scroll offsets survive, but invisible and out of the tab order. */
export function Page({ isActive, hasNavigated, children }: PageProps) {
  const pageRef = useRef<HTMLDivElement>(null);
  const focusTargetRef = useRef<HTMLElement>(undefined);

  useEffect(() => {
    if (isActive && hasNavigated && pageRef.current) moveFocusInto(pageRef.current, focusTargetRef.current);
  }, [isActive, hasNavigated]);

  return (
    <div ref={pageRef} className="page" inert={!isActive} onFocus={(event) => (focusTargetRef.current = event.target)}>
      {children}
    </div>
  );
}
