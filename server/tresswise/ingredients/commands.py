from typing import IO

import click

from tresswise.cli import CommandGroup
from tresswise.database import db
from tresswise.imports.cosing import import_cosing
from tresswise.imports.tables import MAX_FILE_BYTES, ImportFileError
from tresswise.products.tasks import reindex_next_batch

cli = CommandGroup("ingredients", help="Extend the ingredient library.")


@cli.command("import-cosing")
@click.argument("file", type=click.File("rb"))
def import_cosing_inventory(file: IO[bytes]) -> None:
    """Add the names and functions in the EU's CosIng inventory as "Not rated".

    FILE is a CSV or XLSX table with the columns "INCI name" and "Function".
    """
    try:
        report = import_cosing(file.read(MAX_FILE_BYTES + 1))
    except ImportFileError as error:
        raise click.ClickException(str(error)) from error
    db.session.commit()
    while reindex_next_batch():
        db.session.commit()

    for issue in report.issues:
        click.echo(f"Row {issue.row_number}, rejected: {issue.message}")
    click.echo(
        f"{report.created_count:,} added, {report.known_count:,} already known, "
        f"{len(report.issues):,} rejected."
    )
