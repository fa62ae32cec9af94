import re

EMAIL = "sailor@example.org"


def read_last_code(mailer):
    return re.search(r"\d{6}", mailer.sent[-1].body)[0]


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def post_code_request(client, email=EMAIL, **values):
    return client.post("/auth/code", json={"email": email, **values})


def post_code(client, code, email=EMAIL):
    return client.post("/auth/verify", json={"email": email, "code": code})


def sign_in(client, mailer, email=EMAIL):
    post_code_request(client, email)
    return post_code(client, read_last_code(mailer), email)
