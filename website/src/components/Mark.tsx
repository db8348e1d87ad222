/** Scenelamp's mark: a 16:9 frame with a lit tally lamp in one corner. */
export function Mark({ width }: { width: number }) {
  return (
    <svg aria-hidden viewBox="0 0 160 90" width={width} height={(width * 9) / 16}>
      <rect x="5" y="5" width="150" height="80" rx="18" fill="none" stroke="var(--accent)" strokeWidth="10" />
      <circle cx="128" cy="32" r="20" fill="var(--program)" opacity="0.2" />
      <circle cx="128" cy="32" r="14" fill="var(--program)" />
    </svg>
  );
}
