import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import type { Display } from '../caseDisplay';

export function Tag({ label, icon, tone }: Display) {
  return (
    <span className="tag" data-tone={tone}>
      <FontAwesomeIcon icon={icon} />
      {label}
    </span>
  );
}
