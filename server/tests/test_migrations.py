import flask_migrate
import sqlalchemy as sa
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from tresswise.database import db


def test_migrations_produce_the_schema_of_the_models(app):
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, db.metadata) == []


def test_every_migration_can_be_reverted(app):
    flask_migrate.downgrade(revision="base")
    table_names = sa.inspect(db.engine).get_table_names()
    flask_migrate.upgrade()
    # Pooled connections hold statements prepared against the dropped tables.
    db.engine.dispose()

    assert table_names == ["alembic_version"]
