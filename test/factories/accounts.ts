export function createProfile(overrides = {}) {
  return {
    id: "student-1",
    identifier: "alice.martin",
    email: "alice.martin@example.org",
    firstName: "Alice",
    displayName: "Alice Martin",
    role: "student",
    classes: [{ id: "class-1", name: "Harmony II", schoolYear: "2026-2027" }],
    teacher: { id: "teacher-1", displayName: "Irène Fabre" },
    timeZone: "Europe/Paris",
    ...overrides,
  };
}

export function createTokenResponse(overrides = {}) {
  return {
    accessToken: "access-1",
    refreshToken: "refresh-1",
    user: createProfile(),
    ...overrides,
  };
}
