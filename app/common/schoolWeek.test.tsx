import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { createProfile } from "@/test/factories/accounts";
import { createAttempt, createProgress, EXERCISES } from "@/test/factories/exercises";
import { createSubmission } from "@/test/factories/homework";
import { failWithNetworkError } from "@/test/fakes/fakeServer";
import { emitLayoutEvents, pressControl, renderSignedIn } from "@/test/renderApp";

const TEACHER = createProfile({ id: "teacher-1", role: "teacher", teacher: null });
const STUDENTS = ["Léa Moreau", "Yuki Sato"].map((displayName) => ({
  id: displayName,
  displayName,
  schoolClass: TEACHER.classes[0],
  grade: 5,
  overdueCount: 0,
}));
const STUDENT_SCORE = {
  id: "score-1",
  title: "Chorale",
  staves: 2,
  updatedAt: "2026-03-09T10:00:00Z",
};
const SESSION = {
  id: "session-1",
  classId: "class-1",
  className: "Harmony II",
  teacherId: "teacher-1",
  teacherName: "Irène Fabre",
  title: "Counterpoint",
  startsAt: "2026-03-10T09:00:00Z",
  endsAt: "2026-03-10T10:30:00Z",
  day: "2026-03-10",
  startTime: "10:00",
  endTime: "11:30",
  location: "Room 204",
  note: "",
  isWeekly: false,
  isCancelled: false,
};

function openHome({ user, session = SESSION } = {}) {
  jest.setSystemTime(new Date("2026-03-10T08:41:00Z"));
  return renderSignedIn({
    user,
    handlers: {
      "GET /sessions": () => ({
        firstDay: "2026-03-09",
        lastDay: "2026-03-29",
        sessions: [session],
      }),
      "GET /sessions/session-1": () => session,
      "POST /sessions": failWithNetworkError,
      "GET /homework": () => [],
      "GET /submissions/pending": () => [],
      "GET /students": () => STUDENTS,
      "GET /classes/class-1/errors": () => createProgress().frequentErrors,
      "GET /scores": ({ params }) => (params?.studentId ? [STUDENT_SCORE] : []),
      "GET /scores/score-1": () => ({ ...STUDENT_SCORE, content: createSubmission().scoreContent }),
      "GET /exercises": () => EXERCISES,
      "GET /progress": () => createProgress(),
      "GET /attempts": () => [createAttempt({ answer: "{}", score: 80 })],
    },
  });
}

/** The calendar has 50 pages of 390 points before the current week. */
function scrollToWeek(strip, weekOffset) {
  fireEvent.scroll(strip, { nativeEvent: { contentOffset: { x: (50 + weekOffset) * 390, y: 0 } } });
}

async function openWeekStrip() {
  await openHome();
  await pressControl("button", "Timetable");
  await screen.findByText("9 – 15 March 2026");
  // The strip measures itself, and then the calendar's list does.
  emitLayoutEvents();
  emitLayoutEvents();
  const strip = screen.root.find(
    (node) => typeof node.type === "string" && node.props.pagingEnabled,
  );
  scrollToWeek(strip, 0);
  return strip;
}

it("counts down to a session that starts within the hour", async () => {
  await openHome();

  expect(await screen.findByText("In 19 min")).toBeOnTheScreen();
});

it("lists the sessions of the day chosen in the week strip", async () => {
  await openWeekStrip();

  await pressControl("radio", "Sunday 15 March");

  expect(await screen.findByText("No sessions on this day")).toBeOnTheScreen();
});

it("shows the next week after a swipe", async () => {
  const strip = await openWeekStrip();

  fireEvent(strip, "scrollBeginDrag");
  scrollToWeek(strip, 1);

  expect(await screen.findByText("16 – 22 March 2026")).toBeOnTheScreen();
});

it("opens the link of an online session", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await openHome({ session: { ...SESSION, location: "https://meet.example.org/a" } });
  await pressControl("button", /Counterpoint/);

  await pressControl("button", "Join online");

  expect(openUrl).toHaveBeenCalledWith("https://meet.example.org/a");
});

it("keeps the session form when saving fails", async () => {
  await openHome({ user: TEACHER });
  await pressControl("button", "Timetable");
  await pressControl("button", "New session");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Choir");
  fireEvent.changeText(screen.getByLabelText("Room or online link"), "Hall");

  await pressControl("button", "Save");

  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Choir")).toBeOnTheScreen();
});

it("finds a student by a name typed without its accent", async () => {
  await openHome({ user: TEACHER });
  await pressControl("tab", "Students");
  await pressControl("button", "Search");

  fireEvent.changeText(await screen.findByLabelText("Search all your students"), "LEA");

  expect(screen.getByText("Léa Moreau")).toBeOnTheScreen();
  expect(screen.queryByText("Yuki Sato")).toBeNull();
});

it("flags an attempt whose stored answer gets another score", async () => {
  await openHome({ user: TEACHER });
  await pressControl("tab", "Students");

  await pressControl("button", /Léa Moreau/);

  expect(await screen.findByText("Regraded: 0")).toBeOnTheScreen();
});

it("shows a class's most frequent error", async () => {
  await openHome({ user: TEACHER });
  await pressControl("tab", "Students");

  await pressControl("button", /Class overview/);

  expect(await screen.findByText("Parallel fifths")).toBeOnTheScreen();
});

describe("a student's page", () => {
  beforeEach(async () => {
    await openHome({ user: TEACHER });
    await pressControl("tab", "Students");
    await pressControl("button", /Léa Moreau/);
  });

  it("opens the review of an attempt", async () => {
    await pressControl("button", /10 Mar 2026/);

    expect(await screen.findByText("27 missing notes")).toBeOnTheScreen();
  });

  it("opens a score for playback", async () => {
    await pressControl("radio", "Scores");

    await pressControl("button", /Chorale/);

    expect(await screen.findByRole("button", { name: "Play" })).toBeOnTheScreen();
  });
});
