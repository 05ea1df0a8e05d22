import { createRoot } from 'react-dom/client';

const WORKBENCH_MIN_WIDTH = 860;

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no element with id "root"');
const root = createRoot(container);

// The workbench embeds this same page in a phone-sized iframe, where the app branch runs.
if (window.innerWidth >= WORKBENCH_MIN_WIDTH) {
  void import('./panel/renderWorkbench').then(({ renderWorkbench }) => renderWorkbench(root));
} else {
  void import('./renderApp').then(({ renderApp }) => renderApp(root));
}
