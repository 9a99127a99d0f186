async def test_student_profile_names_the_class(student_client):
    profile = (await student_client.get("/me")).json()

    assert [school_class["name"] for school_class in profile["classes"]] == ["Harmony II"]


async def test_student_profile_shows_only_the_name_of_the_teacher(
    student_client, factory, student, teacher
):
    await factory.update_row(student, teacher_id=teacher.id)

    profile = (await student_client.get("/me")).json()

    assert profile["teacher"] == {"id": str(teacher.id), "displayName": "Claire Vidal"}


async def test_teacher_profile_lists_only_taught_classes(teacher_client, factory, school_class):
    await factory.create_class()

    profile = (await teacher_client.get("/me")).json()

    assert [listed_class["id"] for listed_class in profile["classes"]] == [str(school_class.id)]
