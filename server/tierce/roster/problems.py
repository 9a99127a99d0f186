from dataclasses import dataclass


@dataclass(frozen=True)
class RosterProblem:
    # An untranslated `str.format` template, and its values.
    message: str
    values: dict[str, str]
    # None for a problem of the whole file.
    line_number: int | None


def build_problem(message: str, line_number: int | None = None, **values: str) -> RosterProblem:
    return RosterProblem(message, values, line_number)


class RosterError(Exception):
    def __init__(self, problems: list[RosterProblem]) -> None:
        super().__init__("\n".join(map(_format_problem, problems)))
        self.problems = problems


def _format_problem(problem: RosterProblem) -> str:
    prefix = f"Row {problem.line_number}: " if problem.line_number else ""
    return prefix + problem.message.format(**problem.values)
