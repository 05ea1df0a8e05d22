import type { ReactNode } from 'react';

type CaseCardProps = { title: string; children: ReactNode };

export function CaseCard({ title, children }: CaseCardProps) {
  return (
    <section className="case-card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}
