"""Child processes that a check starts, kills and starts again."""

import os
import pwd
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self

import psutil

LOOPBACK_ADDRESS = "127.0.0.1"
WAIT_TIMEOUT_SECONDS = 120
STOP_TIMEOUT_SECONDS = 15
POLL_INTERVAL_SECONDS = 0.2


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_ADDRESS, 0)) as listener:
        return int(listener.getsockname()[1])


def is_port_open(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_ADDRESS, port)) == 0


def wait_until(
    condition: Callable[[], object],
    description: str,
    timeout_seconds: float = WAIT_TIMEOUT_SECONDS,
) -> None:
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting until {description}")
        time.sleep(POLL_INTERVAL_SECONDS)


@dataclass
class Service:
    """A program in its own process group. As a context manager it runs for the block."""

    command: Sequence[str | Path]
    log_path: Path
    working_directory: Path
    environment: Mapping[str, str] | None = None
    user: pwd.struct_passwd | None = None
    is_ready: Callable[[], bool] = lambda: True
    process: subprocess.Popen[bytes] = field(init=False)

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user.pw_uid if self.user else None,
                group=self.user.pw_gid if self.user else None,
                stdin=subprocess.DEVNULL,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )
        try:
            wait_until(self.check_readiness, f"{self.command[0]} is ready")
        except BaseException:
            self.kill()
            raise

    def check_readiness(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"{self.command[0]} exited:\n{self.log_path.read_text()[-2000:]}")
        return self.is_ready()

    def list_processes(self) -> list[psutil.Process]:
        parent = psutil.Process(self.process.pid)
        return [parent, *parent.children(recursive=True)]

    def kill(self) -> None:
        """Send SIGKILL to the program and all its descendants, as a crash would end them."""
        if self.process.poll() is not None:
            return
        # A stopped parent cannot fork a replacement for a killed child.
        os.killpg(self.process.pid, signal.SIGSTOP)
        processes = self.list_processes()
        for process in processes:
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self.process.wait()
        psutil.wait_procs(processes[1:], timeout=5)

    def stop(self) -> None:
        self.process.terminate()
        with suppress(subprocess.TimeoutExpired):
            self.process.wait(STOP_TIMEOUT_SECONDS)
        self.kill()

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exception_details: object) -> None:
        self.stop()
