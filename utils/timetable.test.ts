import { listWeekDays, readSchoolClock } from "./schoolTime";
import { abbreviateRoom, getHourRange, isWebLink, placeSessions } from "./timetable";

function createSessions(...periods) {
  return periods.map((period) => ({ startTime: period.slice(0, 5), endTime: period.slice(6) }));
}

it.each([
  ["https://meet.example.org/a?b=1", true],
  ["HTTP://meet.example.org", true],
  ["javascript:alert(1)//https://example.org", false],
  ["tel:0123456789", false],
  ["Room 204", false],
])("isWebLink(%s) is %s", (location, expected) => {
  expect(isWebLink(location)).toBe(expected);
});

it.each([
  ["Salle B12", "S. B12"],
  ["Main hall", "Main hall"],
])("abbreviates the room %s as %s", (room, expected) => {
  expect(abbreviateRoom(room)).toBe(expected);
});

it("puts only overlapping sessions side by side", () => {
  const sessions = createSessions("09:00-12:00", "09:30-10:30", "10:30-11:00", "12:00-13:00");

  const columns = placeSessions(sessions).map((item) => `${item.columnIndex}/${item.columnCount}`);

  expect(columns).toEqual(["0/2", "1/2", "1/2", "0/1"]);
});

it("extends the hours to early and evening sessions", () => {
  expect(getHourRange(createSessions("07:45-09:00", "20:00-22:15"))).toEqual([7, 23]);
});

it.each([
  ["Europe/Paris", "2026-03-30", "00:05"],
  ["America/Martinique", "2026-03-29", "18:05"],
])("reads the clock of a school in %s", (timeZone, day, time) => {
  expect(readSchoolClock(new Date("2026-03-29T22:05Z"), timeZone)).toMatchObject({ day, time });
});

it("ends the week on Sunday", () => {
  const days = listWeekDays("2026-03-29");

  expect([days[0], days[6]]).toEqual(["2026-03-23", "2026-03-29"]);
});
