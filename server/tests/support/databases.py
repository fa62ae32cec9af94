"""Creates throwaway PostgreSQL databases next to the one that DATABASE_URL names."""

import os
import uuid
from contextlib import contextmanager
from urllib.parse import urlsplit

import psycopg

SERVER_URL = urlsplit(os.environ.get("DATABASE_URL", "postgresql://localhost/refolo_dev"))


def build_database_url(database_name):
    query = f"?{SERVER_URL.query}" if SERVER_URL.query else ""
    return f"postgresql://{SERVER_URL.netloc}/{database_name}{query}"


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database, and drop it afterwards."""
    database_name = f"refolo_test_{uuid.uuid4().hex[:12]}"
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {database_name}")
    try:
        yield build_database_url(database_name)
    finally:
        with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
            connection.execute(f"DROP DATABASE {database_name} WITH (FORCE)")
