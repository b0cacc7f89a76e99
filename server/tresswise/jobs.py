"""Celery. Pending work lives in rows, so a lost message only delays it until the next sweep."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask

from tresswise.config import CONNECT_TIMEOUT_SECONDS
from tresswise.database import run_after_commit

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {}


def periodic_task(interval: timedelta) -> Callable[[Callable[[], None]], Task]:
    """Declare a task that beat runs every `interval`. It can also be enqueued directly."""

    def register_task(function: Callable[[], None]) -> Task:
        name = f"{function.__module__}.{function.__name__}"
        BEAT_SCHEDULE[name] = {
            "task": name,
            "schedule": interval,
            "options": {"expires": interval.total_seconds()},
        }
        return shared_task(name=name)(function)

    return register_task


def enqueue_after_commit(task: Task, *arguments: str) -> None:
    run_after_commit(lambda: task.apply_async(arguments, retry=False))


def create_celery(app: Flask) -> Celery:
    class AppContextTask(Task):
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery("tresswise", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_connection_retry_on_startup=True,
        # By default a worker exits after 100 failed reconnections.
        broker_connection_max_retries=None,
        # A request that enqueues a job fails at once instead of waiting for Redis.
        broker_transport_options={
            "socket_connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        beat_schedule=BEAT_SCHEDULE,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    celery.set_default()
    return celery
