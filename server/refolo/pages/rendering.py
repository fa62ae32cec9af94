"""Renders a public page in the visitor's language."""

from typing import Any

from flask import Response, make_response, render_template, request

from refolo.accounts.models import Language
from refolo.context import get_config
from refolo.pages.texts import TEXTS_BY_LANGUAGE

CONTENT_SECURITY_POLICY = (
    "default-src 'self'; script-src 'none'; form-action 'self'; frame-ancestors 'none'"
)


def get_page_language() -> Language:
    """Return the language that `?lang=` names, or else the browser's, or else English."""
    browser_language = request.accept_languages.best_match(list(Language), Language.ENGLISH)
    return request.args.get("lang", Language(browser_language), type=Language)


def render_page(template_name: str, status: int = 200, **context: Any) -> Response:
    language = get_page_language()
    html = render_template(
        f"pages/{template_name}.html",
        language=language,
        texts=TEXTS_BY_LANGUAGE[language],
        publisher=get_config().publisher,
        **context,
    )
    return make_response(html, status, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
