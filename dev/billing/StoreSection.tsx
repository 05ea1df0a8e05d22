interface StoreSectionProps {
  /** The member signed in on this phone. */
  userId: string | null;
}

export function StoreSection(_props: StoreSectionProps) {
  return null;
}
