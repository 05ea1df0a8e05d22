import {
  faArrowRightFromBracket,
  faClockRotateLeft,
  faInbox,
  faKeyboard,
} from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useEffect, useState } from 'react';
import { NavLink, Outlet, useLocation, useNavigate } from 'react-router';
import { SHORTCUTS, useShortcut } from '../hooks/useShortcut';
import { useConsoleDispatch } from '../store/createConsoleStore';
import { endSession, watchCaseChanges } from '../store/firebaseThunks';
import { Brand } from './Brand';
import './ConsoleLayout.css';
import { ShortcutHelp } from './ShortcutHelp';

type ConsoleLayoutProps = { email: string | null; openCount: number };

export function ConsoleLayout({ email, openCount }: ConsoleLayoutProps) {
  const dispatch = useConsoleDispatch();
  const navigate = useNavigate();
  const { pathname } = useLocation();
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  useEffect(() => dispatch(watchCaseChanges()), [dispatch]);
  useEffect(() => {
    window.scrollTo(0, 0);
  }, [pathname]);
  useShortcut('queue', () => void navigate('/'));
  useShortcut('auditLog', () => void navigate('/audit'));
  useShortcut('help', () => setIsHelpOpen(true));

  return (
    <div className="console-layout">
      <aside className="sidebar">
        <Brand />
        <nav>
          <NavLink to="/" className="sidebar-item">
            <FontAwesomeIcon icon={faInbox} /> Queue
            {openCount > 0 && <span className="open-count">{openCount}</span>}
          </NavLink>
          <NavLink to="/audit" className="sidebar-item">
            <FontAwesomeIcon icon={faClockRotateLeft} /> Audit log
          </NavLink>
        </nav>
        <div>
          <button className="sidebar-item" onClick={() => setIsHelpOpen(true)}>
            <FontAwesomeIcon icon={faKeyboard} /> Shortcuts
            <kbd aria-hidden>{SHORTCUTS.help.key}</kbd>
          </button>
          <button className="sidebar-item" onClick={() => void dispatch(endSession())}>
            <FontAwesomeIcon icon={faArrowRightFromBracket} /> Sign out
          </button>
          <p className="caption truncate">{email}</p>
        </div>
      </aside>
      <main>
        <Outlet />
      </main>
      {isHelpOpen && <ShortcutHelp onClose={() => setIsHelpOpen(false)} />}
    </div>
  );
}
