import click

from tresswise.cli import CommandGroup
from tresswise.database import db
from tresswise.starter_content.operations import load_starter_content

cli = CommandGroup("content", help="Manage the starter content.")


@cli.command("load")
def load_content() -> None:
    """Add the starter content that the database lacks. Editors' changes stay as they are."""
    load_starter_content()
    db.session.commit()
    click.echo("The starter content is loaded.")
