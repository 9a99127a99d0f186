export const home = {
  greetings: {
    morning: "Good morning, {{firstName}}",
    afternoon: "Good afternoon, {{firstName}}",
    evening: "Good evening, {{firstName}}",
  },
  currentGrade: "Current grade",
  gradeUnavailable: "Not loaded",
  yourTeacher: "Your teacher",
  seeAll: "See all",
  startCorrecting: "Start correcting",
  assignHomework: "Assign homework",
  links: { editor: "Editor", book: "Book", chat: "Chat" },
  sessions: {
    empty: "No sessions today",
    emptyHint: "The timetable shows the coming days.",
  },
  homework: {
    title: "Homework due",
    loadFailed: "Homework did not load",
    empty: "No homework due",
    emptyHint: "A good moment for an exercise.",
  },
  feedback: {
    title: "Latest feedback",
    empty: "No feedback yet",
    emptyHint: "Your teacher’s marks and comments will appear here.",
  },
  pending: {
    title: "To correct",
    empty: "Nothing to correct",
    emptyHint: "Work appears here as students hand it in.",
  },
  classes: {
    title: "Classes",
    empty: "No classes yet",
    emptyHint: "Ask the school to assign you a class.",
    handedIn: "{{submittedCount}} of {{studentCount}} handed in",
    noHomework: "No homework set",
  },
} as const;
