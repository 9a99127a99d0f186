"""Applies a parsed roster. A preview is the same work in a transaction that is rolled back."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from tierce.models import ClassTeacher, Role, SchoolClass, User
from tierce.roster.parsing import RosterRow
from tierce.roster.problems import RosterError, build_problem
from tierce.translation import mark_translatable as _
from tierce.users.identifiers import fold_text, generate_identifier


@dataclass(frozen=True)
class RosterEntry:
    row: RosterRow
    user: User
    # The matched person's name before the import; None for a new person.
    previous_name: str | None
    is_new_class: bool


async def apply_roster(
    session: AsyncSession, rows: list[RosterRow], school_year: str
) -> list[RosterEntry]:
    """Create or update the people of `rows`. After `RosterError` the caller must roll back."""
    # Two concurrent imports of one file would otherwise both create its people.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(__name__))))
    users = list(await session.scalars(select(User)))
    classes = list(await session.scalars(select(SchoolClass).filter_by(school_year=school_year)))
    matcher = PersonMatcher(users)
    classes_by_name = {fold_text(school_class.name): school_class for school_class in classes}
    for name in (row.class_name for row in rows):
        if name and fold_text(name) not in classes_by_name:
            classes_by_name[fold_text(name)] = SchoolClass(name=name, school_year=school_year)
    session.add_all(classes_by_name.values())
    await session.flush()

    entries, problems = [], []
    class_teachers: set[tuple[UUID, UUID]] = set()
    for row in rows:
        try:
            user, previous_name = matcher.apply_row(row)
        except RosterError as error:
            problems.extend(error.problems)
            continue
        school_class = classes_by_name[fold_text(row.class_name)] if row.class_name else None
        if school_class and user.role == Role.STUDENT:
            user.class_id = school_class.id
        elif school_class:
            class_teachers.add((school_class.id, user.id))
        is_new_class = school_class is not None and school_class not in classes
        entries.append(RosterEntry(row, user, previous_name, is_new_class))
    if problems:
        raise RosterError(problems)

    session.add_all(entry.user for entry in entries)
    await session.flush()
    for class_id, teacher_id in class_teachers:
        await session.merge(ClassTeacher(class_id=class_id, teacher_id=teacher_id))
    return entries


class PersonMatcher:
    """Matches rows to people by identifier, or else by name and e-mail together."""

    def __init__(self, users: list[User]) -> None:
        self._names_by_id = {user.id: user.display_name for user in users}
        self._users_by_identifier = {user.identifier: user for user in users}
        self._users_by_person: defaultdict[tuple[str, ...], list[User]] = defaultdict(list)
        self._first_rows_by_id: dict[UUID, RosterRow] = {}
        for user in users:
            self._users_by_person[_get_person_key(user)].append(user)

    def apply_row(self, row: RosterRow) -> tuple[User, str | None]:
        """Return the updated or new person of `row`, and their name before the import."""
        user = self._find_user(row) or self._create_user(row)
        if user.role != row.role:
            message = _("{identifier} already has another role, which an import cannot change.")
            raise RosterError([build_problem(message, row.line_number, identifier=user.identifier)])

        first_row = self._first_rows_by_id.setdefault(user.id, row)
        # A teacher has one row for each of their classes.
        is_other_class = user.role == Role.STUDENT and first_row.class_name != row.class_name
        if is_other_class or _get_person_key(first_row) != _get_person_key(row):
            message = _("It contradicts row {other}, which names the same account.")
            raise RosterError(
                [build_problem(message, row.line_number, other=str(first_row.line_number))]
            )

        user.first_name, user.last_name, user.email = row.first_name, row.last_name, row.email
        return user, self._names_by_id.get(user.id)

    def _find_user(self, row: RosterRow) -> User | None:
        if row.identifier in self._users_by_identifier:
            return self._users_by_identifier[row.identifier]
        matches = self._users_by_person[_get_person_key(row)]
        if len(matches) > 1:
            message = _("Several people have this name and e-mail. Add the identifier.")
            raise RosterError([build_problem(message, row.line_number)])
        return matches[0] if matches else None

    def _create_user(self, row: RosterRow) -> User:
        identifier = row.identifier or generate_identifier(
            row.first_name, row.last_name, self._users_by_identifier
        )
        user = User(id=uuid4(), identifier=identifier, role=Role(row.role))
        self._users_by_identifier[identifier] = user
        self._users_by_person[_get_person_key(row)].append(user)
        return user


def _get_person_key(person: User | RosterRow) -> tuple[str, ...]:
    return fold_text(person.first_name), fold_text(person.last_name), person.email.lower()
