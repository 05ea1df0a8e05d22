type ChoiceButtonsProps<Value> = {
  label: string;
  layout: 'segments' | 'cluster';
  options: readonly Value[];
  value: Value;
  getOptionLabel: (option: Value) => string;
  onChange: (value: Value) => void;
};

export function ChoiceButtons<Value>({
  label,
  layout,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceButtonsProps<Value>) {
  return (
    <div role="group" aria-label={label} className={layout}>
      {options.map((option) => (
        <button
          key={getOptionLabel(option)}
          type="button"
          className="button"
          aria-pressed={option === value}
          onClick={() => onChange(option)}
        >
          {getOptionLabel(option)}
        </button>
      ))}
    </div>
  );
}
