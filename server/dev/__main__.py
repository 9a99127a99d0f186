"""Development entry point: `python -m dev [--scratch]`. Reads `DATABASE_URL` and `PORT`."""

import asyncio
import os
import signal
import sys
from contextlib import nullcontext
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Annotated

import typer
import uvicorn

from dev import databases
from dev.app import build_dev_settings, create_dev_app
from dev.demo import load_demo_school, refuse_real_school
from dev.test_support import add_test_support

DEFAULT_PORT = 8000


def run_dev_server(
    scratch: Annotated[
        bool, typer.Option(help="Serve a temporary database, on the loopback interface only.")
    ] = False,
) -> None:
    # Uvicorn raises SIGTERM again after its shutdown; exiting normally drops a scratch database.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    database = (
        databases.create_scratch_database()
        if scratch
        else nullcontext(databases.get_database_url())
    )
    with database as database_url, TemporaryDirectory() as scratch_directory:
        settings = build_dev_settings(database_url)
        if scratch:
            settings.media_directory = Path(scratch_directory)
        databases.create_missing_database(database_url)
        asyncio.run(refuse_real_school(database_url))
        databases.migrate_database(database_url)
        asyncio.run(load_demo_school(settings))
        app = create_dev_app(settings)
        if scratch:
            add_test_support(app)
        # A phone on the same network must reach the server, hence all interfaces.
        host = "127.0.0.1" if scratch else "0.0.0.0"
        port = int(os.environ.get("PORT", DEFAULT_PORT))
        uvicorn.run(app, host=host, port=port, log_level="warning" if scratch else "info")


typer.run(run_dev_server)
