/** The groups of cached responses that a write can invalidate. */
export const CACHE_TAGS = ["Attempts", "Messages", "Threads"] as const;
