"""Creates and drops the development and test databases on a running PostgreSQL server."""

import sqlalchemy as sa


def create_maintenance_engine(url: sa.URL) -> sa.Engine:
    return sa.create_engine(
        url.set(database="postgres"),
        isolation_level="AUTOCOMMIT",
        poolclass=sa.NullPool,
        connect_args={"connect_timeout": 3},
    )


def create_database_if_absent(url: sa.URL) -> None:
    with create_maintenance_engine(url).connect() as connection:
        query = sa.text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": url.database}):
            name = connection.dialect.identifier_preparer.quote(url.database)
            connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")


def recreate_database(url: sa.URL) -> None:
    with create_maintenance_engine(url).connect() as connection:
        name = connection.dialect.identifier_preparer.quote(url.database)
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)")
    create_database_if_absent(url)
