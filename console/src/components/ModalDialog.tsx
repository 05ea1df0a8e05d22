import { faXmark } from '@fortawesome/free-solid-svg-icons';
import { FontAwesomeIcon } from '@fortawesome/react-fontawesome';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import './ModalDialog.css';

type ModalDialogProps = { title: string; onClose: () => void; children: ReactNode };

/** Open for as long as it is mounted. */
export function ModalDialog({ title, onClose, children }: ModalDialogProps) {
  const dialogRef = useRef<HTMLDialogElement>(null);

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    dialog?.showModal();
    dialog?.querySelector('textarea')?.focus();
    // Closing before removal makes the browser return the focus to where it was.
    return () => dialog?.close();
  }, []);

  return (
    <dialog ref={dialogRef} aria-label={title} onCancel={onClose}>
      <header>
        <h2>{title}</h2>
        <button className="button round" aria-label="Close" onClick={onClose}>
          <FontAwesomeIcon icon={faXmark} />
        </button>
      </header>
      {children}
    </dialog>
  );
}
