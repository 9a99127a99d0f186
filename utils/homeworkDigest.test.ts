import { findCurrentHomework, findLatestFeedback, listDueHomework } from "./homeworkDigest";

const NOW = new Date("2026-03-10T12:00Z");

function createHomework(dayOfMonth, overrides = {}) {
  return {
    id: dayOfMonth,
    dueAt: `2026-03-${dayOfMonth}T12:00Z`,
    schoolClass: { id: "class-1" },
    isForWholeClass: true,
    ...overrides,
  };
}

it("lists overdue homework, then that of the next seven days", () => {
  const homeworkList = ["18", "17", "11", "02"].map((day) => createHomework(day));

  expect(listDueHomework(homeworkList, NOW).map(({ id }) => id)).toEqual(["02", "11", "17"]);
});

it("omits homework that is handed in", () => {
  expect(listDueHomework([createHomework("11", { submission: {} })], NOW)).toEqual([]);
});

it("finds the latest feedback by its date of correction", () => {
  const homeworkList = [
    createHomework("09", { submission: { mark: null, correctedAt: null } }),
    createHomework("05", { submission: { mark: 12, correctedAt: "2026-03-06T10:00Z" } }),
    createHomework("02", { submission: { mark: 15, correctedAt: "2026-03-08T10:00Z" } }),
  ];

  expect(findLatestFeedback(homeworkList).mark).toBe(15);
});

it("takes a class's current homework from the nearest due date", () => {
  const homeworkList = [
    createHomework("17"),
    createHomework("10", { isForWholeClass: false }),
    createHomework("08"),
  ];

  expect(findCurrentHomework(homeworkList, "class-1", NOW).id).toBe("08");
});
