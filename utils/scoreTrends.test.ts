import { listScoreTrends } from "./scoreTrends";

const WEEKLY_SCORES = [
  { weekStart: "2026-03-23", family: "voiceLeading", averageScore: 60, attemptCount: 3 },
  { weekStart: "2026-03-23", family: "earTraining", averageScore: 100, attemptCount: 1 },
  { weekStart: "2026-04-06", family: "voiceLeading", averageScore: 80, attemptCount: 1 },
];

it("leaves a gap for a week without attempts", () => {
  expect(listScoreTrends(WEEKLY_SCORES)[0].scores).toEqual([60, null, 80]);
});

it("weights the families by their attempts in the overall trend", () => {
  expect(listScoreTrends(WEEKLY_SCORES).at(-1)).toEqual({
    name: "all",
    attemptCount: 5,
    scores: [70, null, 80],
  });
});
