import type { Part } from "./model";

/** A part with the range of its staff indices; `end` is exclusive. */
export interface PartStaves extends Part {
  readonly start: number;
  readonly end: number;
}

export function listPartStaves(parts: readonly Part[]): PartStaves[] {
  let end = 0;
  return parts.map((part) => {
    const start = end;
    end += part.staffCount;
    return { ...part, start, end };
  });
}
