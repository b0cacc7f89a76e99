import sqlalchemy as sa

from tresswise.database import db


def count_queries(function):
    """Return the number of SQL statements that `function` executes."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    sa.event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        function()
    finally:
        sa.event.remove(db.engine, "before_cursor_execute", record_statement)
    return len(statements)
