import os
import socket
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path


@dataclass
class ServerProcess:
    process: subprocess.Popen
    port: int
    log_path: Path


@contextmanager
def run_server_process(settings, log_path):
    """Runs the production entry point on a loopback port. Clients can connect at once."""
    environment = os.environ | {
        "DATABASE_URL": settings.database_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "SMTP_HOST": "127.0.0.1",
        "SMTP_SENDER": "school@example.org",
    }
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log:
        command = ["uvicorn", "--factory", "tierce.main:create_production_app"]
        process = subprocess.Popen(
            [sys.executable, "-m", *command, "--fd", str(listener.fileno())],
            cwd=Path(__file__).parents[1],
            env=environment,
            pass_fds=[listener.fileno()],
            stdout=log,
            stderr=log,
        )
        try:
            yield ServerProcess(process, listener.getsockname()[1], log_path)
        finally:
            process.kill()
            process.wait()
