export const outbox = {
  failedTitle: "Not sent",
  discardTitle: "Discard this item?",
  discardHint: "It will never reach the school.",
  kinds: {
    message: "Message",
    messageReport: "Message report",
    chapterRead: "Chapter read mark",
    threadRead: "Read marker",
    attempt: "Exercise attempt",
    score: "Score",
    scoreDeletion: "Score deletion",
  },
} as const;
