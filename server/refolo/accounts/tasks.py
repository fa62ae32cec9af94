from datetime import timedelta

from refolo.accounts import erasure, sign_in, tokens
from refolo.jobs import schedule_job


@schedule_job("accounts.erase_deleted_users", timedelta(minutes=15))
def erase_deleted_users() -> None:
    erasure.erase_deleted_users()


@schedule_job("accounts.delete_expired_credentials", timedelta(hours=1))
def delete_expired_credentials() -> None:
    sign_in.delete_expired_codes()
    tokens.delete_expired_sessions()
