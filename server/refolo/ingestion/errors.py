"""The error that refuses a file."""

from collections.abc import Iterator
from contextlib import contextmanager


class RefusedFileError(Exception):
    """Its message tells the operator the location, the cause and the fix."""


@contextmanager
def locate_refusal(location: str) -> Iterator[None]:
    """Prefix the message of a refusal with `location`, such as "Row 12"."""
    try:
        yield
    except RefusedFileError as error:
        raise RefusedFileError(f"{location}: {error}") from error
