"""Kills each service during traffic, and waits for writes and socket events to resume."""

import threading
import time
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import Future, ThreadPoolExecutor
from contextlib import ExitStack, closing, contextmanager
from dataclasses import dataclass

from dev.deployment.expectations import expect_equal
from dev.deployment.installation import ADMIN_EMAIL, MANAGER_EMAIL, STAFF_EMAILS, Installation
from dev.deployment.phone import Phone
from dev.deployment.processes import Service, wait_until
from dev.deployment.workload import Workload

# Enough to open every pooled connection of every Uvicorn worker.
CONCURRENT_REQUEST_COUNT = 32


@dataclass(frozen=True)
class Traffic:
    workloads: Sequence[Workload]
    futures: Sequence[Future[None]]

    def wait_for_progress(self, get_count: Callable[[Workload], int], description: str) -> None:
        """Wait until `get_count` has increased for every employee."""
        initial_counts = [get_count(workload) for workload in self.workloads]

        def has_progressed() -> bool:
            for future in filter(Future.done, self.futures):
                future.result()
            counts = zip(map(get_count, self.workloads), initial_counts, strict=True)
            return all(count > initial_count for count, initial_count in counts)

        wait_until(has_progressed, description)

    def wait_for_writes(self) -> None:
        self.wait_for_progress(lambda workload: len(workload.claim_ids), "writes succeed")

    def wait_for_socket_events(self) -> None:
        self.wait_for_progress(lambda workload: len(workload.phone.messages), "messages arrive")
        self.wait_for_progress(
            lambda workload: len(workload.phone.notifications), "notifications arrive"
        )


def create_workloads(installation: Installation, stack: ExitStack) -> list[Workload]:
    admin, manager, *phones = (
        stack.enter_context(closing(Phone(installation, email)))
        for email in (ADMIN_EMAIL, MANAGER_EMAIL, *STAFF_EMAILS)
    )
    category = admin.get("/company")["claimCategories"][0]["id"]
    stop_event = threading.Event()
    return [
        Workload(
            phone, manager, admin, phone.create_channel(phones[index - 1]), category, stop_event
        )
        for index, phone in enumerate(phones)
    ]


@contextmanager
def run_traffic(workloads: Sequence[Workload]) -> Iterator[Traffic]:
    with ThreadPoolExecutor(len(workloads)) as executor:
        futures = [executor.submit(workload.run_rounds) for workload in workloads]
        try:
            yield Traffic(workloads, futures)
        finally:
            for workload in workloads:
                workload.stop_event.set()
        for future in futures:
            future.result()


def kill_uvicorn_worker(installation: Installation) -> None:
    """Kill the worker with the most connections. Uvicorn's supervisor replaces it."""
    workers = installation.web.list_processes()[1:]
    max(workers, key=lambda worker: len(worker.net_connections())).kill()


def inject_faults(
    installation: Installation, traffic: Traffic, *, outage_seconds: float
) -> Iterator[tuple[str, float]]:
    """Yield each fault's name, and the seconds from its end until every phone works again."""

    def measure_recovery() -> float:
        start_time = time.monotonic()
        traffic.wait_for_writes()
        traffic.wait_for_socket_events()
        return time.monotonic() - start_time

    measure_recovery()
    kill_uvicorn_worker(installation)
    yield "one Uvicorn worker", measure_recovery()

    # The last field says whether writes must succeed while the service is down.
    outages: list[tuple[str, Service, bool]] = [
        ("every Uvicorn process", installation.web, False),
        ("the Celery worker", installation.worker, True),
        ("Redis", installation.redis.service, True),
        ("PostgreSQL", installation.postgres.service, False),
    ]
    for name, service, allows_writes in outages:
        service.kill()
        try:
            time.sleep(outage_seconds)
            if allows_writes:
                traffic.wait_for_writes()
        finally:
            service.start()
        yield name, measure_recovery()


def restart_idle_postgres(installation: Installation) -> float:
    """Return the seconds of the slowest request after a restart has broken the pools' connections."""

    def request_health(index: int) -> tuple[int, float]:
        with installation.create_client() as client:
            response = client.get("/health")
        return response.status_code, response.elapsed.total_seconds()

    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        list(executor.map(request_health, range(CONCURRENT_REQUEST_COUNT)))
    installation.postgres.service.kill()
    installation.postgres.service.start()
    results = [request_health(index) for index in range(CONCURRENT_REQUEST_COUNT)]
    failures = [status_code for status_code, _ in results if status_code != 200]
    expect_equal("Failed requests after PostgreSQL restarted", failures, [])
    return max(seconds for _, seconds in results)
