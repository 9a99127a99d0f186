from tests.admin.console import find_field_value
from tierce.models import ClassTeacher, Role, SchoolClass, User

HEADER = "Last name,First name,E-mail,Class,Identifier,Role"
SIBLINGS = [
    "Lebœuf,Anaïs,family@example.org,Écriture 1",
    "Lebœuf,Noé,family@example.org,Harmonie 2",
]


async def preview_roster(console, *lines):
    file = ("roster.csv", "\n".join([HEADER, *lines]).encode())
    return await console.submit_form("/roster", file=file, school_year="2026-2027")


async def confirm_roster(console, preview):
    rows = find_field_value(preview, "rows")
    return await console.submit_form(
        "/roster/import", rows=rows, school_year="2026-2027", delivery="email"
    )


async def import_roster(console, *lines):
    return await confirm_roster(console, await preview_roster(console, *lines))


async def list_student_identifiers(factory):
    return sorted(user.identifier for user in await factory.list_rows(User, role=Role.STUDENT))


async def test_siblings_with_one_address_get_an_account_each(console, factory):
    await import_roster(console, *SIBLINGS)

    assert await list_student_identifiers(factory) == ["anais.leboeuf", "noe.leboeuf"]


async def test_preview_changes_nothing(console, factory):
    await preview_roster(console, *SIBLINGS)

    assert await list_student_identifiers(factory) == await factory.list_rows(SchoolClass) == []


async def test_second_import_duplicates_and_removes_nobody(console, factory):
    await import_roster(console, *SIBLINGS)

    await import_roster(console, "LEBOEUF,anais,Family@example.org,ecriture 1")

    assert await list_student_identifiers(factory) == ["anais.leboeuf", "noe.leboeuf"]


async def test_only_new_people_get_a_code(console, mailer):
    await import_roster(console, SIBLINGS[0])

    await import_roster(console, *SIBLINGS)

    assert len(mailer.sent_mails) == 2


async def test_identifier_matches_a_renamed_person(console, factory, student):
    await import_roster(console, f"Durand,Léa,new@example.org,Harmony II,{student.identifier}")

    [user] = await factory.list_rows(User, role=Role.STUDENT)
    assert (user.id, user.last_name) == (student.id, "Durand")


async def test_teacher_with_two_rows_teaches_two_classes(console, factory):
    await import_roster(
        console, "Roy,Anne,anne@example.org,A,,teacher", "Roy,Anne,anne@example.org,B,,teacher"
    )

    [teacher] = await factory.list_rows(User, role=Role.TEACHER)
    assert len(await factory.list_rows(ClassTeacher, teacher_id=teacher.id)) == 2


async def test_roster_cannot_change_an_admin(console, admin):
    response = await preview_roster(console, f"Roy,Anne,anne@example.org,A,{admin.identifier}")

    assert f"Row 2: {admin.identifier} already has another role" in response.text


async def test_row_that_became_invalid_cancels_the_whole_import(console, factory):
    preview = await preview_roster(console, *SIBLINGS, "Roy,Anne,anne@example.org,A,anne")
    await factory.create_user(identifier="anne", role=Role.TEACHER)

    await confirm_roster(console, preview)

    assert await list_student_identifiers(factory) == []
