import { parseMark } from "./marks";

it.each([
  ["14,5", 14.5],
  ["14.5", 14.5],
  [" 0 ", 0],
  ["20", 20],
  ["09,25", 9.25],
])("reads %j as %d", (text, expected) => {
  expect(parseMark(text)).toBe(expected);
});

it.each(["", "20,5", "-1", "1e1", "14,5,2", "abc"])("refuses %j", (text) => {
  expect(parseMark(text)).toBeUndefined();
});
