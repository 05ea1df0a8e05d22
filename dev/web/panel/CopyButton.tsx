import { useState } from 'react';

const CONFIRMATION_DURATION_MS = 1500;

interface CopyButtonProps {
  label: string;
  text: string;
}

export function CopyButton({ label, text }: CopyButtonProps) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyText() {
    await navigator.clipboard.writeText(text);
    setIsCopied(true);
    setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
  }

  return (
    <button aria-label={`Copy ${text}`} onClick={() => void copyText()}>
      {isCopied ? 'Copied' : label}
    </button>
  );
}
