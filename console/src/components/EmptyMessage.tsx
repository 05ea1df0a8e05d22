import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import type { ReactNode } from 'react';
import type { Display } from '../caseDisplay';

type EmptyMessageProps = Display & { text: string; children?: ReactNode };

export function EmptyMessage({ label, icon, tone, text, children }: EmptyMessageProps) {
  return (
    <div className="empty-message" role="status">
      <span className="disc" data-tone={tone}>
        <FontAwesomeIcon icon={icon} />
      </span>
      <h2>{label}</h2>
      <p className="secondary">{text}</p>
      {children}
    </div>
  );
}
