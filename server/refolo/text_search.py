"""PostgreSQL full-text search that ignores case and accents and matches word prefixes."""

import re
import unicodedata

from sqlalchemy import ColumnElement, Computed, SQLColumnExpression, false, func
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import MappedColumn, mapped_column

# Created by migration 0001.
SEARCH_CONFIGURATION = "unaccented"
# The default parser would index "4/3" and "kite.bar" as one token each, and skip "<size M>".
WORD_SEPARATORS = "/.-_@:,<>&"
WORD_PATTERN = re.compile(r"[^\W_]+")


def create_search_column(*column_names: str) -> MappedColumn[str]:
    """Return a generated tsvector column over the non-null columns `column_names`."""
    document = " || ' ' || ".join(column_names)
    words = f"translate({document}, '{WORD_SEPARATORS}', '{' ' * len(WORD_SEPARATORS)}')"
    expression = f"to_tsvector('{SEARCH_CONFIGURATION}', {words})"
    return mapped_column(TSVECTOR, Computed(expression, persisted=True), deferred=True)


def build_search_filter(search_column: SQLColumnExpression[str], query: str) -> ColumnElement[bool]:
    """Match rows that contain every word of `query` as a prefix. Punctuation is no operator."""
    words = WORD_PATTERN.findall(unicodedata.normalize("NFC", query))
    if not words:
        return false()
    prefix_query = " & ".join(f"{word}:*" for word in words)
    return search_column.bool_op("@@")(func.to_tsquery(SEARCH_CONFIGURATION, prefix_query))
