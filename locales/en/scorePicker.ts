export const scorePicker = {
  search: "Search your scores",
  empty: "No scores found.",
  openFailed: "This score could not be opened.",
} as const;
