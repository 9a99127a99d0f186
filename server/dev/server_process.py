"""Runs the production entry point in a child process, for tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import NamedTemporaryFile

from tierce.config import Settings

LOOPBACK_HOST = "127.0.0.1"
# As in `docs/deployment.md`.
DEPLOYMENT_OPTIONS = ["--ws-max-size=65536"]
LOG_TIMEOUT_SECONDS = 120
LOG_POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class ServerProcess:
    pid: int
    port: int
    worker_count: int
    log_path: Path

    @property
    def url(self) -> str:
        return f"http://{LOOPBACK_HOST}:{self.port}"

    def build_socket_url(self, access_token: str) -> str:
        return f"ws://{LOOPBACK_HOST}:{self.port}/ws?token={access_token}"

    def wait_until_logged(self, text: str, count: int = 1) -> None:
        deadline = time.monotonic() + LOG_TIMEOUT_SECONDS
        while (log := self.log_path.read_text()).count(text) < count:
            if time.monotonic() > deadline:
                raise TimeoutError(f"text={text!r} is not logged count={count} times:\n{log}")
            time.sleep(LOG_POLL_INTERVAL_SECONDS)

    def wait_until_ready(self) -> None:
        self.wait_until_logged("Application startup complete", self.worker_count)

    def read_memory_bytes(self, field_name: str) -> int:
        """Return a field of Linux's `/proc/PID/status`, such as `VmRSS`."""
        status = Path(f"/proc/{self.pid}/status").read_text()
        return int(status.partition(f"{field_name}:")[2].split()[0]) * 1024


@contextmanager
def run_server_process(
    settings: Settings,
    worker_count: int = 1,
    app_factory: str = "tierce.main:create_production_app",
) -> Iterator[ServerProcess]:
    """Serve on a loopback port, to which clients can connect at once. SMTP is down."""
    with (
        socket.create_server((LOOPBACK_HOST, 0)) as listener,
        socket.socket() as smtp_socket,
        NamedTemporaryFile() as log,
    ):
        # Uvicorn sets TCP_NODELAY only on a socket that it opens itself.
        listener.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        # Bound but not listening, so that it refuses connections.
        smtp_socket.bind((LOOPBACK_HOST, 0))
        environment = os.environ | {
            "BCRYPT_COST": str(settings.bcrypt_cost),
            "DATABASE_URL": settings.database_url,
            "MEDIA_DIRECTORY": str(settings.media_directory),
            "SECRET_KEY": settings.secret_key.get_secret_value(),
            "SMTP_HOST": LOOPBACK_HOST,
            "SMTP_PORT": str(smtp_socket.getsockname()[1]),
            "SMTP_SENDER": "school@example.org",
        }
        options = [*DEPLOYMENT_OPTIONS, f"--fd={listener.fileno()}", f"--workers={worker_count}"]
        process = subprocess.Popen(
            [sys.executable, "-m", "uvicorn", "--factory", app_factory, *options],
            cwd=Path(__file__).parents[1],
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log,
            stderr=log,
            start_new_session=True,
        )
        try:
            yield ServerProcess(
                process.pid, listener.getsockname()[1], worker_count, Path(log.name)
            )
        finally:
            os.killpg(process.pid, signal.SIGKILL)
            process.wait()
