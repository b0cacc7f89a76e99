import json
from typing import IO

import click
from marshmallow import ValidationError

from tresswise.cli import CommandGroup
from tresswise.errors import ApiError, InvalidFieldsError
from tresswise.ingredients.library import get_library
from tresswise.labels.schemas import LabelRequestSchema
from tresswise.matching.analysis import analyze_label
from tresswise.matching.context import MatchContext
from tresswise.matching.schemas import LabelAnalysisSchema
from tresswise.schemas import ErrorSchema

cli = CommandGroup("labels", help="Read ingredient labels.")


@cli.command("parse")
@click.argument("file", type=click.File("rb"), default="-")
def parse_labels(file: IO[bytes]) -> None:
    """Read {"text": ...} requests as JSON Lines, and print a guest's reply to each on one line.

    FILE defaults to standard input. An invalid line prints the API's error body.
    """
    library = get_library()
    if not library.names:
        raise click.ClickException("The ingredient library is empty; run `flask content load`.")

    request_schema, reply_schema = LabelRequestSchema(), LabelAnalysisSchema()
    for line in file:
        if not line.strip():
            continue
        try:
            text = request_schema.load(json.loads(line))["text"]
        except ValidationError as error:
            click.echo(ErrorSchema().dumps(InvalidFieldsError(error.messages_dict)))
        except (RecursionError, ValueError):
            click.echo(ErrorSchema().dumps(ApiError.from_status(400)))
        else:
            click.echo(reply_schema.dumps(analyze_label(library.parse_label(text), MatchContext())))
