import { kebabCase } from 'es-toolkit';
import { onAuthStateChanged } from 'firebase/auth';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { BrowserRouter } from 'react-router';
import { colors } from '../../src/config/theme';
import type { FirebaseClient } from '../../src/services/ports';
import { ConsoleApp } from './ConsoleApp';
import { consoleApi } from './store/consoleApi';
import { createConsoleStore } from './store/createConsoleStore';
import { accountChanged } from './store/sessionSlice';
import './styles/base.css';
import './styles/controls.css';

export function renderConsole(firebase: FirebaseClient): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no element with id "root"');

  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${kebabCase(name)}`, color);
  }

  const store = createConsoleStore(firebase);
  onAuthStateChanged(firebase.auth, (user) => {
    store.dispatch(accountChanged(user && { email: user.email }));
    store.dispatch(consoleApi.util.resetApiState());
  });

  createRoot(container).render(
    <StrictMode>
      <Provider store={store}>
        <BrowserRouter>
          <ConsoleApp />
        </BrowserRouter>
      </Provider>
    </StrictMode>,
  );
}
