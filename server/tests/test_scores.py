import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

SCORE_URL = f"/scores/{uuid4()}"
PHONE_ID = str(uuid4())
TABLET_ID = str(uuid4())
START_TIME = datetime(2026, 1, 5, 9, tzinfo=UTC)
MEGABYTE = 1024 * 1024
UNKNOWN_VERSION = {"revision": 0, "isDeleted": False, "lastSaveId": None}


def build_save(content="first", device_id=PHONE_ID, base_revision=0, minute=0, **overrides):
    return {
        "title": "Chorale",
        "content": content,
        "staves": 2,
        "updatedAt": (START_TIME + timedelta(minutes=minute)).isoformat(),
        "baseRevision": base_revision,
        "deviceId": device_id,
        "saveId": str(uuid4()),
    } | overrides


async def put_saves(client, *saves):
    for save in saves:
        response = (await client.put(SCORE_URL, json=save)).raise_for_status()
    return response.json()


async def delete_score(client, device_id=PHONE_ID, base_revision=1):
    params = {"deviceId": device_id, "baseRevision": base_revision}
    return await client.delete(SCORE_URL, params=params)


async def get_version(client):
    return (await client.get(f"{SCORE_URL}/version", params={"deviceId": PHONE_ID})).json()


async def edit_on_tablet(client):
    revision = (await get_version(client))["revision"]
    await put_saves(client, build_save("tablet", TABLET_ID, base_revision=revision, minute=1))


async def list_versions(client):
    """Return (content, isConflictCopy) for each score, last edited first."""
    summaries = (await client.get("/scores")).json()
    scores = [(await client.get(f"/scores/{summary['id']}")).json() for summary in summaries]
    return [(score["content"], score["isConflictCopy"]) for score in scores]


@pytest.fixture
async def owner_client(student_client):
    """A student whose phone has saved a score."""
    await put_saves(student_client, build_save())
    return student_client


async def test_list_has_metadata_without_content(owner_client):
    [summary] = (await owner_client.get("/scores")).json()

    assert (summary["title"], summary["staves"]) == ("Chorale", 2)
    assert "content" not in summary


async def test_100_saves_from_one_device_make_no_copy(student_client):
    saves = [build_save(f"save {index}", minute=index) for index in range(100)]

    await put_saves(student_client, *saves)

    assert await list_versions(student_client) == [("save 99", False)]


async def test_edit_of_the_current_revision_makes_no_copy(owner_client):
    await edit_on_tablet(owner_client)

    assert await list_versions(owner_client) == [("tablet", False)]


@pytest.mark.parametrize(
    ("tablet_minute", "expected_versions"),
    [(3, [("tablet", False), ("phone", True)]), (1, [("phone", False), ("tablet", True)])],
)
async def test_divergence_keeps_the_older_version_as_a_copy(
    owner_client, tablet_minute, expected_versions
):
    await put_saves(
        owner_client,
        build_save("phone", PHONE_ID, base_revision=1, minute=2),
        build_save("tablet", TABLET_ID, base_revision=1, minute=tablet_minute),
    )

    assert await list_versions(owner_client) == expected_versions


async def test_replay_of_a_losing_save_makes_no_second_copy(owner_client):
    losing_save = build_save("tablet", TABLET_ID, minute=-1)

    response = await put_saves(owner_client, losing_save, losing_save)

    assert response["isCurrent"] is False
    assert await list_versions(owner_client) == [("first", False), ("tablet", True)]


async def test_replay_after_another_device_edited_changes_nothing(student_client):
    first_save = build_save()
    await put_saves(student_client, first_save)
    await edit_on_tablet(student_client)

    await put_saves(student_client, first_save)

    assert await list_versions(student_client) == [("tablet", False)]


async def test_delayed_save_does_not_replace_a_later_one(owner_client):
    response = await put_saves(owner_client, build_save("delayed", minute=-1))

    assert response["isSuperseded"] is True
    assert await list_versions(owner_client) == [("first", False)]


async def test_concurrent_first_saves_keep_both_versions(student_client):
    saves = [build_save("phone"), build_save("tablet", TABLET_ID, minute=1)]

    await asyncio.gather(*(put_saves(student_client, save) for save in saves))

    assert await list_versions(student_client) == [("tablet", False), ("phone", True)]


async def test_updated_at_is_capped_at_server_time(student_client):
    response = await put_saves(student_client, build_save(updatedAt="2999-01-01T00:00:00Z"))

    assert datetime.fromisoformat(response["score"]["updatedAt"]) <= datetime.now(UTC)


async def test_deleted_score_is_not_listed(owner_client):
    await delete_score(owner_client)

    assert await list_versions(owner_client) == []


async def test_version_of_a_deleted_score_keeps_its_revision_and_save_id(student_client):
    save = build_save()
    revision = (await put_saves(student_client, save))["score"]["revision"]

    await delete_score(student_client)

    expected = {"revision": revision, "isDeleted": True, "lastSaveId": save["saveId"]}
    assert await get_version(student_client) == expected


async def test_unknown_score_is_not_reported_as_deleted(student_client):
    assert await get_version(student_client) == UNKNOWN_VERSION


@pytest.mark.usefixtures("owner_client")
async def test_version_of_another_user_score_is_unknown(teacher_client):
    assert await get_version(teacher_client) == UNKNOWN_VERSION


async def test_edit_restores_a_deleted_score(owner_client):
    await delete_score(owner_client)

    await put_saves(owner_client, build_save("tablet", TABLET_ID, base_revision=1, minute=1))

    assert await list_versions(owner_client) == [("tablet", False)]


async def test_deletion_of_an_older_revision_keeps_the_edit(owner_client):
    await edit_on_tablet(owner_client)

    await delete_score(owner_client)

    assert await list_versions(owner_client) == [("tablet", False)]


@pytest.mark.usefixtures("owner_client")
@pytest.mark.parametrize(
    ("relation", "expected_status", "expected_count"),
    [("owner", 200, 1), ("teacher", 200, 1), ("classmate", 404, 0), ("unrelated_teacher", 404, 0)],
)
async def test_visibility(create_viewer_client, student, relation, expected_status, expected_count):
    client = await create_viewer_client(relation)

    summaries = (await client.get("/scores", params={"studentId": str(student.id)})).json()

    assert len(summaries) == expected_count
    assert (await client.get(SCORE_URL)).status_code == expected_status


async def test_teacher_cannot_change_a_student_score(owner_client, teacher_client):
    put_response = await teacher_client.put(SCORE_URL, json=build_save("teacher", minute=1))
    delete_response = await delete_score(teacher_client)

    assert (put_response.status_code, delete_response.status_code) == (403, 403)
    assert await list_versions(owner_client) == [("first", False)]


@pytest.mark.parametrize(("excess_bytes", "expected_status"), [(0, 200), (1, 413)])
async def test_content_limit_is_10_megabytes(student_client, excess_bytes, expected_status):
    content = '<note x="1.0"/>\n' * (10 * MEGABYTE // 16) + " " * excess_bytes

    response = await student_client.put(SCORE_URL, json=build_save(content))

    assert response.status_code == expected_status


async def test_anonymous_body_is_not_read(client):
    read_chunks = []

    async def stream_body():
        read_chunks.append(b"{}")
        yield b"{}"

    headers = {"Content-Length": str(MEGABYTE)}
    response = await client.put(SCORE_URL, content=stream_body(), headers=headers)

    assert (response.status_code, read_chunks) == (401, [])
