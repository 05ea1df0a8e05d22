import type { Root } from 'react-dom/client';
import { Workbench } from './Workbench';
import './workbench.css';

export function renderWorkbench(root: Root): void {
  root.render(<Workbench />);
}
