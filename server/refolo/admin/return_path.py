"""The page to return to after a form, passed in the `url` parameter as Flask-Admin does."""

import re

from flask import request

BACK_OFFICE_PATH_PATTERN = re.compile(r"/admin/[!-~]*")


def get_return_path() -> str | None:
    """Return the `url` parameter if it is a path within the back office."""
    path = request.args.get("url", "")
    return path if BACK_OFFICE_PATH_PATTERN.fullmatch(path) else None
