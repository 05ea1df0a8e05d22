import { useState, type ComponentProps } from 'react';

type SingleFieldFormProps = {
  label: string;
  submitLabel: string;
  inputProps: ComponentProps<'input'>;
  errorMessage: string | undefined;
  isPending: boolean;
  onSubmit: (value: string) => void;
};

export function SingleFieldForm({
  label,
  submitLabel,
  inputProps,
  errorMessage,
  isPending,
  onSubmit,
}: SingleFieldFormProps) {
  const [value, setValue] = useState('');
  return (
    <form
      className="stack"
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit(value);
      }}
    >
      <label className="field">
        {label}
        <input
          autoFocus
          value={value}
          aria-invalid={errorMessage !== undefined}
          onChange={(event) => setValue(event.target.value)}
          {...inputProps}
        />
      </label>
      {errorMessage && (
        <p className="error" role="alert">
          {errorMessage}
        </p>
      )}
      <button className="button" data-variant="primary" disabled={isPending}>
        {submitLabel}
      </button>
    </form>
  );
}
