from collections import Counter
from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest
import time_machine
from sqlalchemy import select

from refolo.accounts import tasks
from refolo.accounts.models import SignInCode, User, UserStatus
from refolo.accounts.sign_in import (
    MAX_ATTEMPT_COUNT,
    MAX_REQUESTS_PER_ADDRESS,
    MAX_REQUESTS_PER_CLIENT,
)
from refolo.clock import get_current_time
from refolo.extensions import db
from tests.accounts.helpers import (
    EMAIL,
    get_wrong_code,
    post_code,
    post_code_request,
    read_last_code,
    sign_in,
)
from tests.support.client import run_concurrently
from tests.support.factories import UserFactory


@pytest.fixture
def code(client, mailer):
    post_code_request(client)
    return read_last_code(mailer)


@pytest.fixture
def exhausted_address(client):
    for _ in range(MAX_REQUESTS_PER_ADDRESS):
        post_code_request(client)


def advance_clock(**duration):
    return time_machine.travel(get_current_time() + timedelta(**duration))


def test_first_sign_in_creates_incomplete_profile(client, code):
    token = post_code(client, code).json["token"]

    user = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json

    assert (user["email"], user["isProfileComplete"]) == (EMAIL, False)


def test_address_is_trimmed_and_case_insensitive(client, mailer):
    user = UserFactory(email=EMAIL)
    post_code_request(client, "  Sailor@Example.ORG ")

    response = post_code(client, read_last_code(mailer), "SAILOR@example.org")

    assert response.json["user"]["id"] == user.id


@pytest.mark.parametrize(
    "email",
    ["", "sailor", "sailor@example", "a b@example.org", "a@example.org,b@example.org",
     "a@example.org\nBcc: b@example.org", "à@example.org", "a" * 250 + "@example.org"],
)  # fmt: skip
def test_malformed_address_is_refused(client, mailer, email):
    assert post_code_request(client, email).json["code"] == "validation_failed"
    assert mailer.sent == []


def test_address_refused_by_smtp_answers_422(client, mailer):
    mailer.error = SMTPRecipientsRefused({EMAIL: (550, b"No such mailbox")})

    response = post_code_request(client)

    assert (response.status_code, response.json["code"]) == (422, "address_rejected")


def test_known_and_unknown_addresses_get_same_answer(client, member):
    known, unknown = (post_code_request(client, email) for email in [member.email, EMAIL])

    assert (known.status_code, known.json) == (unknown.status_code, unknown.json)


def test_code_request_creates_no_user(code):
    assert db.session.scalars(select(User)).all() == []


def test_codes_are_random(client, mailer):
    codes = set()
    for _ in range(5):
        post_code_request(client)
        codes.add(read_last_code(mailer))

    assert len(codes) > 1


def test_code_and_address_are_stored_hashed(code):
    stored_row = db.session.execute(select(SignInCode.__table__)).one()

    assert code not in stored_row
    assert EMAIL not in stored_row


def test_code_is_single_use(client, code):
    post_code(client, code)

    assert post_code(client, code).json["code"] == "code_expired"


def test_code_is_bound_to_its_address(client, code):
    assert post_code(client, code, "other@example.org").status_code == 422


def test_new_code_replaces_previous_code(client, code):
    post_code_request(client)

    assert post_code(client, code).json["code"] == "invalid_code"


@pytest.mark.parametrize(("minute_count", "expected_status"), [(9, 200), (10, 422)])
def test_code_lasts_ten_minutes(client, code, minute_count, expected_status):
    with advance_clock(minutes=minute_count):
        assert post_code(client, code).status_code == expected_status


def test_wrong_code_reports_attempts_left(client, code):
    assert post_code(client, get_wrong_code(code)).json["details"] == {"attemptsLeft": 4}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_allows_five_attempts(client, code, failure_count, expected_status):
    for _ in range(failure_count):
        post_code(client, get_wrong_code(code))

    assert post_code(client, code).status_code == expected_status


def test_attempt_limit_holds_under_concurrency(app, code):
    responses = run_concurrently(lambda _: post_code(app.test_client(), get_wrong_code(code)), 15)

    error_counts = Counter(response.json["code"] for response in responses)
    assert error_counts == {"invalid_code": MAX_ATTEMPT_COUNT, "too_many_attempts": 10}


def test_concurrent_verifications_issue_one_token(app, code):
    responses = run_concurrently(lambda _: post_code(app.test_client(), code), 8)

    assert Counter(response.status_code for response in responses) == {200: 1, 422: 7}


def test_suspended_user_cannot_sign_in(client, mailer):
    UserFactory(email=EMAIL, status=UserStatus.SUSPENDED)

    response = sign_in(client, mailer)

    assert (response.status_code, response.json["code"]) == (403, "account_suspended")


def test_address_limit_holds_under_concurrency(app, mailer):
    run_concurrently(lambda _: post_code_request(app.test_client()), MAX_REQUESTS_PER_ADDRESS + 5)

    assert len(mailer.sent) == MAX_REQUESTS_PER_ADDRESS


def test_address_limit_reports_remaining_time(client, exhausted_address):
    with advance_clock(minutes=20):
        response = post_code_request(client)

    assert (response.status_code, response.json["details"]) == (429, {"retryAfterMinutes": 40})


def test_address_limit_keeps_last_code_valid(client, mailer, exhausted_address):
    assert sign_in(client, mailer).status_code == 200


def test_address_limit_ends_after_one_hour(client, exhausted_address):
    with advance_clock(hours=1):
        assert post_code_request(client).status_code == 200


def test_successful_sign_ins_do_not_count_against_address_limit(client, mailer):
    responses = [sign_in(client, mailer) for _ in range(MAX_REQUESTS_PER_ADDRESS + 2)]

    assert {response.status_code for response in responses} == {200}


def test_client_limit_applies_to_one_ip_address(client):
    for _ in range(MAX_REQUESTS_PER_CLIENT):
        post_code_request(client, "malformed")

    other_client_response = client.post(
        "/auth/code", json={"email": EMAIL}, environ_base={"REMOTE_ADDR": "192.0.2.1"}
    )

    assert post_code_request(client).status_code == 429
    assert other_client_response.status_code == 200


@pytest.mark.parametrize(("minute_count", "expected_row_count"), [(30, 1), (61, 0)])
def test_job_deletes_code_after_its_limit_window(code, minute_count, expected_row_count):
    with advance_clock(minutes=minute_count):
        tasks.delete_expired_credentials()

    assert len(db.session.scalars(select(SignInCode)).all()) == expected_row_count
