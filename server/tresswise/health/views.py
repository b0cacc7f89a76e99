import redis.exceptions
import sqlalchemy as sa

from tresswise.api import Blueprint
from tresswise.database import db
from tresswise.rate_limits import limiter

blueprint = Blueprint("health", __name__)
limiter.exempt(blueprint)


@blueprint.get("/health")
@blueprint.response(204)
def check_liveness() -> None:
    """Report that the process is running."""


@blueprint.get("/ready")
@blueprint.response(204)
def check_readiness() -> None:
    """Report that PostgreSQL and Redis answer; 503 otherwise."""
    db.session.execute(sa.select(1))
    if not limiter.storage.check():
        raise redis.exceptions.ConnectionError("Redis did not answer PING")
