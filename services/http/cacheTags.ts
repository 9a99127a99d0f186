/** The groups of cached responses that a write can invalidate. */
export const CACHE_TAGS = [
  "Attempts",
  "ChapterReads",
  "Homework",
  "Messages",
  "Submission",
  "Threads",
  "Timetable",
] as const;
