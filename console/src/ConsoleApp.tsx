import { Navigate, Route, Routes } from 'react-router';
import { ConsoleLayout } from './components/ConsoleLayout';
import { QueryStatus } from './components/QueryStatus';
import { AuditLogPage } from './pages/audit/AuditLogPage';
import { CasePage } from './pages/case/CasePage';
import { QueuePage } from './pages/queue/QueuePage';
import { NoAccessPage } from './pages/signIn/NoAccessPage';
import { SignInPage } from './pages/signIn/SignInPage';
import { consoleApi } from './store/consoleApi';
import { useConsoleSelector } from './store/createConsoleStore';

export function ConsoleApp() {
  const { account, accessRefusal } = useConsoleSelector((state) => state.session);
  if (account === undefined) return null;
  if (account === null) return <SignInPage />;
  if (accessRefusal) return <NoAccessPage refusal={accessRefusal} />;
  return <ModeratorRoutes email={account.email} />;
}

type ModeratorRoutesProps = { email: string | null };

/** Shows nothing of the console until the server has accepted the account as a moderator's. */
function ModeratorRoutes({ email }: ModeratorRoutesProps) {
  const countQuery = consoleApi.useCountOpenCasesQuery({});
  if (!countQuery.data) return <QueryStatus query={countQuery} />;
  return (
    <Routes>
      <Route element={<ConsoleLayout email={email} openCount={countQuery.data.openCount} />}>
        <Route index element={<QueuePage />} />
        <Route path="cases/:reportId" element={<CasePage />} />
        <Route path="audit" element={<AuditLogPage />} />
        <Route path="*" element={<Navigate to="/" replace />} />
      </Route>
    </Routes>
  );
}
