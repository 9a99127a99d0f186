import { act, screen, waitFor } from "@testing-library/react-native";
import { Image } from "react-native";

import { createChapter } from "@/test/factories/book";
import { pressControl, renderSignedIn } from "@/test/renderApp";

async function openChapter(overrides) {
  const app = await renderSignedIn({
    handlers: {
      "GET /chapters": () => [createChapter(overrides)],
      "POST /chapters/chapter-1/video-link": () => ({ path: "/videos/video-1?token=token" }),
    },
  });
  await pressControl("tab", "School");
  await pressControl("button", /Start with chapter 1/);
  await screen.findByLabelText("Search the book");
  await pressControl("button", /Cadences/);
  return app;
}

it("shows an image's description instead of loading it", async () => {
  await openChapter({ body: "![A keyboard](https://example.org/keyboard.png)" });

  expect(await screen.findByText("A keyboard")).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

it("links only to web addresses", async () => {
  await openChapter({ body: "[Site](https://example.org) [Call](tel:123) [App](tierce://home)" });

  expect(await screen.findByRole("link")).toHaveTextContent("Site");
});

it("does not underline a link that cannot be opened", async () => {
  await openChapter({ body: "[Call](tel:123)" });

  expect(await screen.findByText("Call")).not.toHaveStyle({ textDecorationLine: "underline" });
});

it("resumes a failed video where it stopped", async () => {
  const { device } = await openChapter({ videoRef: "video-1" });
  const findSurface = () => waitFor(() => screen.UNSAFE_getByType(device.VideoSurface).props);
  await pressControl("button", /Watch the lesson/);
  const { onStatusChange } = await findSurface();
  act(() => onStatusChange("failed", 42));

  await pressControl("button", /The video did not load/);

  expect((await findSurface()).startSec).toBe(42);
});

it("recovers from a render error", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => undefined);
  await openChapter({ examples: [null] });

  await pressControl("button", "Reopen Tierce");

  expect(await screen.findByRole("tab", { name: "School" })).toBeOnTheScreen();
  consoleError.mockRestore();
});
