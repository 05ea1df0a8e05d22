import { SAFETY_LIMITS } from '@daylit/domain/limits/safety';
import { REPORT_REASONS } from '@daylit/domain/model/safety';
import { REASON_TEXTS } from '@daylit/domain/safety/reportReasons';
import { formatDuration } from 'date-fns/formatDuration';
import { ChoiceButtons } from '../../components/ChoiceButtons';
import type { SanctionOptions } from './caseActions';

type SanctionFieldsProps = {
  options: SanctionOptions;
  hasDuration: boolean;
  onChange: (options: SanctionOptions) => void;
};

export function SanctionFields({ options, hasDuration, onChange }: SanctionFieldsProps) {
  return (
    <>
      {hasDuration && (
        <ChoiceButtons
          label="Length"
          layout="segments"
          options={SAFETY_LIMITS.suspensionDays}
          value={options.days}
          getOptionLabel={(days) => formatDuration({ days })}
          onChange={(days) => onChange({ ...options, days })}
        />
      )}
      <label className="field">
        Reason shown to the member
        <select
          value={options.reason}
          onChange={({ target }) =>
            onChange({ ...options, reason: REPORT_REASONS[target.selectedIndex] ?? options.reason })
          }
        >
          {REPORT_REASONS.map((reason) => (
            <option key={reason} value={reason}>
              {REASON_TEXTS[reason].label}
            </option>
          ))}
        </select>
      </label>
    </>
  );
}
