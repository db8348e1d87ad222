/** Journeys and benchmarks steer the stand-ins through the page's query, as in `/?server=…`. */
export function devOption(name: string): string | null {
  return new URLSearchParams(location.search).get(name);
}
