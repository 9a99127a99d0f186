import { fireEvent, screen } from "@testing-library/react-native";

import { createProfile } from "@/test/factories/accounts";
import { createHomework, createSubmission } from "@/test/factories/homework";
import { emitLayoutEvents, pressControl, renderSignedIn } from "@/test/renderApp";

const CORRECTION_ROUTE = "PUT /submissions/submission-1/correction";

async function openHomeworkTab(role, submission = createSubmission()) {
  const { server } = await renderSignedIn({
    user: createProfile({ role }),
    handlers: {
      "GET /homework": () => [createHomework({ submission })],
      "GET /homework/homework-1/recipients": () => [
        { student: submission.student, submission: null },
      ],
      "GET /submissions/pending": () => [submission],
      "GET /submissions/submission-1": () => submission,
      [CORRECTION_ROUTE]: () => "",
    },
  });
  await pressControl("tab", "Homework");
  return server;
}

it("shows a student the mark, and that the work was late", async () => {
  const correction = { status: "corrected", correctedAt: "2026-03-09T10:00:00Z", mark: 14.5 };
  await openHomeworkTab("student", createSubmission({ ...correction, isLate: true }));

  await pressControl("button", /Cadences/);
  await screen.findByRole("button", { name: "Print" });
  emitLayoutEvents();

  expect(screen.getByText("14.5 / 20")).toBeOnTheScreen();
  expect(screen.getByText("Late")).toBeOnTheScreen();
});

it("returns only the accepted findings", async () => {
  const server = await openHomeworkTab("teacher");
  await pressControl("button", /Alice Martin/);
  await pressControl("button", "Accept: Parallel fifths");
  emitLayoutEvents();
  fireEvent.changeText(screen.getByLabelText("Mark"), "14,5");

  await pressControl("button", "Return");
  await screen.findByText("Returned to Alice Martin");

  expect(server.listRequests(CORRECTION_ROUTE)[0].body).toMatchObject({
    mark: 14.5,
    annotations: [{ violation: { rule: "parallelFifths" } }],
  });
});

it("shows a teacher who is missing", async () => {
  await openHomeworkTab("teacher");

  await pressControl("radio", "Assigned");
  await pressControl("button", /Cadences/);

  expect(await screen.findByText("Missing")).toBeOnTheScreen();
});

it("keeps the draft of an assignment when its form is closed", async () => {
  await openHomeworkTab("teacher");
  await pressControl("button", "Assign homework");
  fireEvent.changeText(await screen.findByLabelText("Title"), "Pivot chords");

  await pressControl("button", "Close");
  await pressControl("button", "Assign homework");

  expect(await screen.findByDisplayValue("Pivot chords")).toBeOnTheScreen();
});
