import json
from collections import Counter
from pathlib import Path

import click
from flask import current_app

from tresswise.cli import CommandGroup
from tresswise.database import db
from tresswise.imports.exports import export_csv, export_xlsx
from tresswise.imports.product_files import read_product_file
from tresswise.imports.products import Outcome, RowIssue, import_batch, split_batches
from tresswise.imports.tables import MAX_FILE_BYTES, ImportFileError
from tresswise.products.tasks import refresh_catalog_statistics

cli = CommandGroup("products", help="Import and export the catalogue.")


@cli.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, allow_dash=True))
@click.option("--dry-run", "is_dry_run", is_flag=True, help="Report without changing anything.")
@click.option("--json", "is_json", is_flag=True, help="Print JSON Lines; the last has the counts.")
def import_products(file: str, is_dry_run: bool, is_json: bool) -> None:
    """Create and update products from a CSV or XLSX FILE, matching them by barcode."""
    with click.open_file(file, "rb") as stream:
        content = stream.read(MAX_FILE_BYTES + 1)
    try:
        product_file = read_product_file(content, current_app.config["STORE_CURRENCY"])
    except ImportFileError as error:
        raise click.ClickException(str(error)) from error

    for note in product_file.notes:
        click.echo(json.dumps({"note": note}) if is_json else note)
    counts: Counter[Outcome] = Counter()
    for rows in split_batches(product_file.rows):
        report = import_batch(rows, is_dry_run=is_dry_run)
        db.session.commit()
        counts += report.counts
        for issue in report.issues:
            click.echo(format_issue(issue, is_json))
    if not is_dry_run:
        refresh_catalog_statistics()

    if is_json:
        click.echo(json.dumps({f"{outcome}Count": counts[outcome] for outcome in Outcome}))
    else:
        summary = ", ".join(f"{counts[outcome]:,} {outcome}" for outcome in Outcome)
        click.echo(f"Dry run, nothing saved: {summary}." if is_dry_run else f"{summary}.")


def format_issue(issue: RowIssue, is_json: bool) -> str:
    level = "warning" if issue.is_warning else "rejected"
    if is_json:
        return json.dumps({"rowNumber": issue.row_number, "level": level, "message": issue.message})
    return f"Row {issue.row_number}, {level}: {issue.message}"


@cli.command("export")
@click.argument(
    "file", type=click.Path(dir_okay=False, allow_dash=True, path_type=Path), default="-"
)
def export_products(file: Path) -> None:
    """Write the catalogue to FILE: XLSX if its name ends in .xlsx, otherwise CSV.

    FILE defaults to standard output.
    """
    export = export_xlsx if file.suffix.lower() == ".xlsx" else export_csv
    try:
        with click.open_file(file, "wb", atomic=True) as stream:
            export(stream, current_app.config["STORE_CURRENCY"])
    except (FileNotFoundError, PermissionError) as error:
        raise click.FileError(str(file), error.strerror) from error
