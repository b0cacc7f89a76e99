"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import sys

import click
import flask_migrate
import redis
import sqlalchemy as sa

from dev import databases
from dev.app import create_app
from dev.environment import INSTANCE_DIRECTORY, get_environment
from dev.seed import seed_database_once
from dev.test_logins import TEST_LOGINS
from tresswise.config import parse_database_url


@click.command()
@click.option("--reset", is_flag=True, help="Drop the database and empty the Redis database first.")
def prepare_database(reset: bool) -> None:
    INSTANCE_DIRECTORY.mkdir(exist_ok=True)
    environ = get_environment()
    database_url = parse_database_url(environ["DATABASE_URL"])
    redis_client = redis.Redis.from_url(environ["REDIS_URL"], socket_connect_timeout=3)

    try:
        redis_client.ping()
    except redis.RedisError:
        sys.exit("Cannot reach Redis. Start it, or set REDIS_URL to its address.")
    try:
        databases.create_database_if_absent(database_url)
    except sa.exc.DBAPIError as error:
        cause = str(error.orig).splitlines()[0]
        sys.exit(f"Cannot use PostgreSQL. Start it, or set DATABASE_URL to its address ({cause}).")

    if reset:
        redis_client.flushdb()
        databases.recreate_database(database_url)
    with create_app().app_context():
        flask_migrate.upgrade()
        seed_database_once()

    for role, email in TEST_LOGINS.items():
        click.echo(f"{role}: {email}")


if __name__ == "__main__":
    prepare_database()
