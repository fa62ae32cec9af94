"""One-time e-mail codes, shared by the app, the back office and the deletion page.

Unlike other services, these functions commit their counters: a request that ends in an error
must still count against its limit.
"""

import hmac
import logging
from datetime import timedelta
from math import ceil
from smtplib import SMTPRecipientsRefused

from sqlalchemy import case, delete, select, update
from sqlalchemy.dialects.postgresql import insert

from refolo.accounts.code_mail import CodePurpose, build_code_mail
from refolo.accounts.models import Language, SignInCode, User, UserStatus
from refolo.clock import get_current_time
from refolo.context import get_config, get_services
from refolo.errors import ForbiddenError, InvalidInputError, RateLimitError, UnavailableError
from refolo.extensions import db, limiter

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
# Only unused codes count, because a successful sign-in deletes the counter.
MAX_REQUESTS_PER_ADDRESS = 10
REQUEST_WINDOW = timedelta(hours=1)
# Mobile carriers put many phones behind one IP address.
MAX_REQUESTS_PER_CLIENT = 1000

# Decorates every view that calls `request_code`.
limit_code_requests = limiter.shared_limit(
    f"{MAX_REQUESTS_PER_CLIENT}/hour", scope="code_requests", methods=["POST"]
)


def normalize_email(email: str) -> str:
    return email.strip().lower()


def compute_hash(*values: str) -> str:
    """The hash is keyed: a million possible codes are trivial to enumerate otherwise."""
    return hmac.digest(get_config().secret_key.encode(), "\n".join(values).encode(), "sha256").hex()


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == normalize_email(email)))


def request_code(
    email: str, language: Language, purpose: CodePurpose = CodePurpose.SIGN_IN
) -> None:
    """Replace the code of `email` and mail the new one. No step depends on an account existing."""
    email = normalize_email(email)
    code = get_services().generate_sign_in_code()
    store_code(email, code)
    # Committing first returns the connection to the pool while SMTP is slow.
    db.session.commit()

    try:
        get_services().send_mail(build_code_mail(email, code, CODE_LIFETIME, language, purpose))
    except SMTPRecipientsRefused as error:
        raise InvalidInputError("address_rejected", "The SMTP server refused email.") from error
    except OSError as error:
        # Only the type is logged: SMTP error texts quote the address.
        logger.error("Code delivery failed", extra={"error_type": type(error).__name__})
        cancel_code(email)
        db.session.commit()
        raise UnavailableError("mail_unavailable", "The SMTP server is unavailable.") from error


def store_code(email: str, code: str) -> None:
    """Upsert the code in one statement, or raise RateLimitError and keep the previous code."""
    now = get_current_time()
    email_hash = compute_hash(email)
    new_window_end = now + REQUEST_WINDOW
    is_new_window = SignInCode.window_ends_at <= now
    code_values = {
        "code_hash": compute_hash(email, code),
        "expires_at": now + CODE_LIFETIME,
        "attempt_count": 0,
    }
    window_values = {
        "request_count": case((is_new_window, 1), else_=SignInCode.request_count + 1),
        "window_ends_at": case((is_new_window, new_window_end), else_=SignInCode.window_ends_at),
    }
    stored_hash = db.session.scalar(
        insert(SignInCode)
        .values(
            email_hash=email_hash, request_count=1, window_ends_at=new_window_end, **code_values
        )
        .on_conflict_do_update(
            index_elements=[SignInCode.email_hash],
            set_={**code_values, **window_values},
            where=is_new_window | (SignInCode.request_count < MAX_REQUESTS_PER_ADDRESS),
        )
        .returning(SignInCode.email_hash)
    )
    if stored_hash is None:
        remaining_time = db.session.get_one(SignInCode, email_hash).window_ends_at - now
        raise RateLimitError(
            "too_many_codes",
            f"email has {MAX_REQUESTS_PER_ADDRESS} unused codes in the current window.",
            {"retryAfterMinutes": ceil(remaining_time / timedelta(minutes=1))},
        )


def cancel_code(email: str) -> None:
    """Expire an undelivered code and take it off the request count of `email`."""
    db.session.execute(
        update(SignInCode)
        .where(SignInCode.email_hash == compute_hash(email))
        .values(expires_at=get_current_time(), request_count=SignInCode.request_count - 1)
    )


def consume_code(email: str, code: str) -> None:
    """Use up the code of `email`, or raise InvalidInputError. The caller commits a success."""
    email = normalize_email(email)
    stored_code = db.session.get(SignInCode, compute_hash(email), with_for_update=True)
    if stored_code is None or stored_code.expires_at <= get_current_time():
        raise InvalidInputError("code_expired", "email has no valid code. Request a new one.")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        message = f"code was wrong {MAX_ATTEMPT_COUNT} times. Request a new one."
        raise InvalidInputError("too_many_attempts", message)

    if not hmac.compare_digest(stored_code.code_hash, compute_hash(email, code.strip())):
        stored_code.attempt_count += 1
        db.session.commit()
        details = {"attemptsLeft": MAX_ATTEMPT_COUNT - stored_code.attempt_count}
        raise InvalidInputError("invalid_code", "code does not match.", details)
    db.session.delete(stored_code)


def verify_code(email: str, code: str) -> User:
    """Consume the code and return the user of `email`, who is created on the first sign-in."""
    consume_code(email, code)
    user = find_user_by_email(email)
    if user is None:
        user = User(email=normalize_email(email))
        db.session.add(user)
        db.session.flush()
    if user.status == UserStatus.SUSPENDED:
        raise ForbiddenError("account_suspended", "Staff have suspended this account.")
    return user


def delete_expired_codes() -> None:
    now = get_current_time()
    db.session.execute(
        delete(SignInCode).where(SignInCode.window_ends_at <= now, SignInCode.expires_at <= now)
    )
