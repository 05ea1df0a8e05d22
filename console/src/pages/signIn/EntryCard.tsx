import type { ReactNode } from 'react';
import { Brand } from '../../components/Brand';
import './EntryCard.css';

type EntryCardProps = { title: string; text: string; children: ReactNode };

export function EntryCard({ title, text, children }: EntryCardProps) {
  return (
    <main className="entry-page">
      <div className="entry-card stack">
        <Brand />
        <hgroup>
          <h1>{title}</h1>
          <p className="secondary typed-text" aria-live="polite">
            {text}
          </p>
        </hgroup>
        {children}
      </div>
    </main>
  );
}
