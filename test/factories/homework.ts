import { exportMusicXml } from "@/music/formats/musicxml/exportMusicXml";

import { createScore } from "./scores";

/** Its score has parallel fifths and parallel octaves. */
export function createSubmission(overrides = {}) {
  return {
    id: "submission-1",
    homeworkId: "homework-1",
    homeworkTitle: "Cadences",
    student: { id: "student-1", displayName: "Alice Martin" },
    version: 1,
    status: "submitted",
    isLate: false,
    submittedAt: "2026-03-05T10:00:00Z",
    file: null,
    corrector: null,
    correctedAt: null,
    mark: null,
    comment: "",
    annotatedFile: null,
    annotations: [],
    scoreContent: exportMusicXml(
      createScore([
        ["F4/2 G4/2", "C4/2 D4/2"],
        ["A3/2 B3/2", "F3/2 G3/2"],
      ]),
    ),
    ...overrides,
  };
}

export function createHomework(overrides = {}) {
  return {
    id: "homework-1",
    title: "Cadences",
    instructions: "Connect IV and V.",
    teacher: { id: "teacher-1", displayName: "Irène Fabre" },
    schoolClass: null,
    isForWholeClass: false,
    attachment: null,
    scoreTitle: null,
    dueAt: "2026-03-06T17:00:00Z",
    createdAt: "2026-03-01T17:00:00Z",
    draftScoreId: null,
    submission: null,
    counts: null,
    ...overrides,
  };
}
