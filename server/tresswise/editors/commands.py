import click
import sqlalchemy as sa
from marshmallow import ValidationError

from tresswise.auth.schemas import CodeRequestSchema, normalize_email
from tresswise.cli import CommandGroup
from tresswise.database import db
from tresswise.editors.models import Editor
from tresswise.editors.operations import find_editor, revoke_all_editor_sessions

cli = CommandGroup("editors", help="Manage who can sign in to the admin.")


def require_editor(email: str) -> Editor:
    editor = find_editor(normalize_email(email))
    if editor is None:
        raise click.ClickException(f"{email} is not an editor")
    return editor


@cli.command("add")
@click.argument("email")
def add_editor(email: str) -> None:
    """Let EMAIL sign in to the admin."""
    try:
        email = CodeRequestSchema().load({"email": email})["email"]
    except ValidationError:
        raise click.BadParameter(f"{email!r} is not an email address") from None
    if find_editor(email) is None:
        db.session.add(Editor(email=email))
        db.session.commit()
    click.echo(f"{email} is an editor.")


@cli.command("remove")
@click.argument("email")
def remove_editor(email: str) -> None:
    """End the access and the sessions of EMAIL. Their audit entries remain."""
    db.session.delete(require_editor(email))
    db.session.commit()
    click.echo(f"{email} is no longer an editor.")


@cli.command("sign-out")
@click.argument("email")
def sign_out_editor(email: str) -> None:
    """End the sessions of EMAIL in every browser."""
    revoke_all_editor_sessions(require_editor(email))
    db.session.commit()
    click.echo(f"{email} is signed out.")


@cli.command("list")
def list_editors() -> None:
    """Print one editor's address a line."""
    for email in db.session.scalars(sa.select(Editor.email).order_by(Editor.email)):
        click.echo(email)
