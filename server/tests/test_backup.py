"""Runs the backup and restore commands of docs/deployment.md."""

import asyncio
import subprocess

import pytest

from dev.databases import create_scratch_database
from dev.demo import load_demo_school
from tests.database_dump import dump_tables


@pytest.fixture
def restored_database_url():
    with create_scratch_database() as url:
        yield url


def copy_database(source_url, target_url, dump_path):
    subprocess.run(["pg_dump", "--format=custom", "--file", dump_path, source_url], check=True)
    options = ["--clean", "--if-exists", "--no-owner", "--single-transaction"]
    subprocess.run(["pg_restore", *options, "--dbname", target_url, dump_path], check=True)


async def test_restored_backup_has_every_row(app, settings, restored_database_url, tmp_path):
    await load_demo_school(settings)

    await asyncio.to_thread(
        copy_database, settings.database_url, restored_database_url, tmp_path / "tierce.dump"
    )

    assert await dump_tables(restored_database_url) == await dump_tables(settings.database_url)
