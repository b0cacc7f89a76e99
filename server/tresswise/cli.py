"""The base of the `flask` command groups."""

from typing import Any

import click
import sqlalchemy.exc
from flask.cli import AppGroup, ScriptInfo
from psycopg.errors import UndefinedTable


class CommandGroup(AppGroup):
    """Reports an unreachable or unmigrated database in one line, with the command to run."""

    def invoke(self, ctx: click.Context) -> Any:
        try:
            return super().invoke(ctx)
        except sqlalchemy.exc.DBAPIError as error:
            # An error from opening the connection has no statement.
            if error.statement and not isinstance(error.orig, UndefinedTable):
                raise
            cause = str(error.orig).splitlines()[0]
            hint = ctx.ensure_object(ScriptInfo).load_app().config["DATABASE_SETUP_HINT"]
            raise click.ClickException(f"Cannot use the database. {hint} Cause: {cause}") from error
