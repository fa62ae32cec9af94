"""Article bodies: CommonMark with tables and strikethrough, and without raw HTML."""

import math
import re
import textwrap
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

from markdown_it import MarkdownIt
from markdown_it.token import Token
from markupsafe import Markup

# An allowed scheme, or a path on this server. The app's ArticleBody applies the same rule.
SAFE_URL_PATTERN = re.compile(r"https?://|refolo://|mailto:|tel:|/(?!/)", re.IGNORECASE)
WORDS_PER_MINUTE = 200
MAX_SUMMARY_LENGTH = 200
CACHED_OUTLINE_COUNT = 512


class SafeLinkParser(MarkdownIt):
    def validateLink(self, url: str) -> bool:  # noqa: N802
        return SAFE_URL_PATTERN.match(url) is not None


PARSER = SafeLinkParser("js-default", {"typographer": True})


@dataclass(frozen=True)
class Outline:
    summary: str
    reading_minutes: int
    image_urls: tuple[str, ...]


def render_markdown(body_md: str) -> Markup:
    """Return HTML that is safe to embed. Raw HTML and refused links stay visible as text."""
    return Markup(PARSER.render(body_md))


def extract_text(inline_token: Token) -> str:
    """Return the prose of one block, without markup, link targets or image descriptions."""
    fragments = [
        " " if child.type in ("softbreak", "hardbreak") else child.content
        for child in inline_token.children or []
        if child.type != "image"
    ]
    return "".join(fragments).strip()


@lru_cache(maxsize=CACHED_OUTLINE_COUNT)
def extract_outline(body_md: str) -> Outline:
    """Derive the summary (the first paragraph), reading time and image URLs of `body_md`."""
    tokens = PARSER.parse(body_md)
    paragraphs = [
        extract_text(token)
        for previous_token, token in pairwise(tokens)
        if previous_token.type == "paragraph_open"
    ]
    first_paragraph = next(filter(None, paragraphs), "")
    word_count = sum(len(extract_text(token).split()) for token in tokens)
    inline_tokens = [child for token in tokens for child in token.children or []]
    return Outline(
        summary=textwrap.shorten(first_paragraph, MAX_SUMMARY_LENGTH, placeholder="…"),
        reading_minutes=max(1, math.ceil(word_count / WORDS_PER_MINUTE)),
        image_urls=tuple(
            str(token.attrs["src"]) for token in inline_tokens if token.type == "image"
        ),
    )
