import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './systemOverlay.css';

/** Shows simulated operating-system UI above the app. Returns a function that removes it. */
export function showSystemOverlay(content: ReactNode): () => void {
  const container = document.body.appendChild(document.createElement('div'));
  const root = createRoot(container);
  root.render(content);
  return () => {
    root.unmount();
    container.remove();
  };
}
