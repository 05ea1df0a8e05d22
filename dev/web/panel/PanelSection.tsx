import glyphs from '@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json';
import type { ReactNode } from 'react';

interface PanelSectionProps {
  title: string;
  icon: keyof typeof glyphs;
  /** The outcome of the section's latest action. */
  status?: string;
  children: ReactNode;
}

export function PanelSection({ title, icon, status, children }: PanelSectionProps) {
  return (
    <section aria-label={title}>
      <h2>
        <span className="icon" aria-hidden>
          {String.fromCodePoint(glyphs[icon])}
        </span>
        {title}
      </h2>
      {children}
      {status && <p role="status">{status}</p>}
    </section>
  );
}
