from pydantic import Field

from tierce.users.schemas import ClassResponse, PersonResponse


class StudentResponse(PersonResponse):
    school_class: ClassResponse | None
    grade: int | None = Field(description="In the current school year; null if not ranked.")
    overdue_count: int = Field(description="Homework that is past due and not handed in.")
