import click
from flask.cli import AppGroup

from tresswise.database import db
from tresswise.starter_content.operations import load_starter_content

cli = AppGroup("content", help="Manage the starter content.")


@cli.command("load")
def load_content() -> None:
    """Add the starter content that the database lacks. Existing records stay as they are."""
    load_starter_content()
    db.session.commit()
    click.echo("The starter content is loaded.")
