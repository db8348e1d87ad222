/** A picture on screen: how many pixels wide it is drawn, and how often it should change. */
export interface Watch {
  source: string;
  width: number;
  intervalMs: number;
}

export interface Frame {
  /** Null where OBS has no picture to give, as for a source that is only sound. */
  uri: string | null;
  width: number;
  askedAt: number;
  wasRefused?: boolean;
}

interface Shot extends Watch {
  dueAt: number;
  /** Missing, too small or known to be out of date, as opposed to a routine refresh. */
  isUrgent: boolean;
}

/** One screenshot serves every place that shows the same source. */
function mergeBySource(watches: Iterable<Watch>) {
  const merged = new Map<string, Watch>();
  for (const watch of watches) {
    const other = merged.get(watch.source) ?? watch;
    merged.set(watch.source, {
      source: watch.source,
      width: Math.max(watch.width, other.width),
      intervalMs: Math.min(watch.intervalMs, other.intervalMs),
    });
  }
  return [...merged.values()];
}

/** The screenshot to take next: the largest urgent one, else the one most overdue, else the one due next. */
export function nextShot(
  watches: Iterable<Watch>,
  frames: ReadonlyMap<string, Frame>,
  outdated: ReadonlySet<string>,
  now: number,
): Shot | undefined {
  const shots = mergeBySource(watches).map((watch) => {
    const frame = frames.get(watch.source);
    const isUrgent = !frame || frame.width < watch.width || outdated.has(watch.source);
    // A clock that was set back must not freeze the picture.
    return {
      ...watch,
      isUrgent,
      dueAt: isUrgent || frame.askedAt > now ? now : frame.askedAt + watch.intervalMs,
    };
  });
  // A monitor's lateness weighs more, so on a slow OBS it leads and thumbnails still get their turn.
  const lateness = ({ dueAt, intervalMs }: Shot) => (now - dueAt) / (dueAt <= now ? intervalMs ** 2 : 1);
  const urgency = ({ isUrgent, width }: Shot) => (isUrgent ? width : 0);
  return shots.sort((a, b) => urgency(b) - urgency(a) || lateness(b) - lateness(a))[0];
}
