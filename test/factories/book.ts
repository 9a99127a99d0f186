export function createChapter({ title = "Cadences", body = "", ...overrides } = {}) {
  return {
    id: "chapter-1",
    order: 1,
    title: { en: title, fr: title },
    body: { en: body, fr: body },
    videoRef: null,
    examples: [],
    exerciseIds: [],
    ruleIds: [],
    publishedAt: "2026-03-10T09:41:00Z",
    ...overrides,
  };
}

export function createExample(overrides = {}) {
  return { number: 1, caption: { en: "", fr: "" }, musicXml: null, notation: null, ...overrides };
}
