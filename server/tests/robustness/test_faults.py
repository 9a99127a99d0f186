import asyncio
import errno
import os
import re
import signal
from contextlib import suppress
from tempfile import SpooledTemporaryFile

import pytest
from httpx2 import AsyncClient, TransportError

from dev.benchmark.school import VIDEO_CONTENT
from dev.server_process import run_server_process
from tests.homework.actions import post_file
from tierce.models import Attempt

WRITER_COUNT = 8
WRITES_PER_WRITER = 10
TIMEOUT_SECONDS = 120
RETRY_DELAY_SECONDS = 0.05
# Above 1 MB, a multipart upload is spooled to a temporary file.
SPOOLED_VIDEO_CONTENT = VIDEO_CONTENT + bytes(1024 * 1024)


@pytest.fixture(scope="module")
def two_worker_server(settings):
    with run_server_process(settings, worker_count=2) as server:
        server.wait_until_ready()
        yield server


@pytest.fixture
def write_attempts_during(two_worker_server, school):
    """Returns a function that injects a fault among retried writes and returns their ids."""

    async def write_attempts(inject_fault):
        acknowledged_ids = set()

        async def run_writer(client):
            for _ in range(WRITES_PER_WRITER):
                attempt = school.build_attempt()
                await post_until_acknowledged(client, attempt)
                acknowledged_ids.add(attempt.id)
                if len(acknowledged_ids) == 2 * WRITER_COUNT:
                    await inject_fault()

        headers = school.create_headers(school.students[0])
        async with (
            AsyncClient(base_url=two_worker_server.url, headers=headers, trust_env=False) as client,
            asyncio.timeout(TIMEOUT_SECONDS),
        ):
            await asyncio.gather(*(run_writer(client) for _ in range(WRITER_COUNT)))
        return acknowledged_ids

    return write_attempts


@pytest.fixture(params=[(os, "fsync"), (SpooledTemporaryFile, "rollover")], ids=["media", "spool"])
def full_disk(request, monkeypatch, school):
    def raise_no_space(_):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(*request.param, raise_no_space)


async def post_until_acknowledged(client, attempt):
    while True:
        with suppress(TransportError):
            response = await client.post("/attempts", json=attempt.model_dump(mode="json"))
            if not response.is_server_error:
                return response.raise_for_status()
        await asyncio.sleep(RETRY_DELAY_SECONDS)


async def test_killed_worker_loses_no_acknowledged_write(
    two_worker_server, write_attempts_during, factory
):
    async def kill_workers():
        log = two_worker_server.log_path.read_text()
        # Both, because either one may hold all the connections.
        for pid in re.findall(r"Started server process \[(\d+)\]", log):
            os.kill(int(pid), signal.SIGKILL)

    acknowledged_ids = await write_attempts_during(kill_workers)

    assert acknowledged_ids <= {attempt.id for attempt in await factory.list_rows(Attempt)}


async def test_dropped_connections_lose_no_acknowledged_write(write_attempts_during, factory):
    acknowledged_ids = await write_attempts_during(factory.drop_database_connections)

    assert acknowledged_ids <= {attempt.id for attempt in await factory.list_rows(Attempt)}


async def test_upload_to_a_full_disk_is_refused(school, student_client, settings, full_disk):
    response = await post_file(student_client, content=SPOOLED_VIDEO_CONTENT)

    assert (response.status_code, response.json()["code"]) == (507, "storageFull")
    assert [path.name for path in settings.media_directory.iterdir()] == [str(school.video_id)]


async def test_full_disk_keeps_the_previous_video(console, row_ids, full_disk):
    video_path = f"/book/{row_ids['chapter_id']}/video"

    response = await console.submit_form(
        f"{video_path}/new", file=("new.mp4", SPOOLED_VIDEO_CONTENT)
    )

    assert "disk is full" in response.text
    assert (await console.get_page(video_path)).content == VIDEO_CONTENT
