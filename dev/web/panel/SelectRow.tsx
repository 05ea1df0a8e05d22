interface SelectRowProps<Value extends string> {
  label: string;
  value: Value;
  labelsByValue: Record<Value, string>;
  onChange: (value: Value) => void;
}

export function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { label, value, labelsByValue, onChange } = props;
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(labelsByValue).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
