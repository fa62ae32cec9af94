import re

from markupsafe import Markup

CSRF_TOKEN_PATTERN = re.compile(r'name="csrf-token" content="([^"]+)"')
REVISION_PATTERN = re.compile(r'name="revision" value="([^"]*)"')
CODE_PATTERN = re.compile(r"\b\d{6}\b")


class BackOfficeClient:
    """A browser: it keeps cookies, and posts forms with the CSRF token of its session."""

    def __init__(self, app):
        self.http = app.test_client()

    def get_csrf_token(self):
        return CSRF_TOKEN_PATTERN.search(self.http.get("/admin/sign-in/").text)[1]

    def get(self, path, **options):
        return self.http.get(path, **options)

    def post(self, path, fields=None, **options):
        data = {"csrf_token": self.get_csrf_token(), **(fields or {})}
        return self.http.post(path, data=data, **options)

    def edit(self, path, fields, **options):
        """Open the form at `path` and save it with `fields`."""
        return self.post(path, {"revision": read_revision(self.get(path)), **fields}, **options)

    def read_page(self, path):
        response = self.get(path)
        assert response.status_code == 200
        return get_text(response)

    def sign_in(self, email, mailer, query=""):
        self.post("/admin/sign-in/", {"email": email})
        return self.post(f"/admin/sign-in/code/{query}", {"code": read_code(mailer.sent[-1])})


def read_code(message):
    return CODE_PATTERN.search(message.body)[0]


def read_revision(response):
    return REVISION_PATTERN.search(response.text)[1]


def get_text(response):
    """Return the text of an HTML response, without tags and with collapsed whitespace."""
    return Markup(response.text).striptags()
