import contextlib
from datetime import datetime

import time_machine

from tests.support.clients import create_signed_in_client


def travel_to(iso_time):
    return time_machine.travel(datetime.fromisoformat(iso_time))


@contextlib.contextmanager
def sign_in_at(user, iso_time):
    """Move the clock to `iso_time` and yield a client whose token is valid then."""
    with travel_to(iso_time):
        yield create_signed_in_client(user)
