"""Staff sign-in by e-mail code.

Every address is mailed a code, and the role is read only after that code is entered. Neither a
response nor its duration therefore distinguishes a staff address from any other.
"""

from http import HTTPStatus

from flask import Blueprint, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from wtforms import Form
from wtforms.validators import Regexp
from wtforms.widgets import EmailInput

from refolo.accounts.models import Language, User
from refolo.accounts.schemas import EMAIL_PATTERN, MAX_EMAIL_LENGTH
from refolo.accounts.sign_in import consume_code, limit_code_requests, request_code
from refolo.admin.fields import TextField
from refolo.admin.guards import register_guards
from refolo.admin.return_path import get_return_path
from refolo.admin.sessions import start_staff_session
from refolo.admin.staff import find_active_staff
from refolo.errors import ForbiddenError, ServiceError
from refolo.extensions import db

PENDING_EMAIL_KEY = "staff_pending_email"
MESSAGE_BY_ERROR_CODE = {
    "address_rejected": "E-mail can’t be sent to that address. Check how it’s spelled.",
    "mail_unavailable": (
        "No code was sent, because e-mail isn’t working right now. Try again in a few minutes, "
        "or tell the person who runs the server."
    ),
    "too_many_codes": "Too many codes were sent there. Try again in {retryAfterMinutes} min.",
    "invalid_code": "That code is wrong. Check it, or send a new one.",
    "code_expired": "That code has expired. Send a new one.",
    "too_many_attempts": "Too many wrong codes were entered. Send a new one.",
    "not_staff": "This address has no back-office access. Ask the person who runs the server.",
}

blueprint = Blueprint("admin_sign_in", __name__, url_prefix="/admin/sign-in")
register_guards(blueprint)


class EmailForm(Form):
    email = TextField(
        "E-mail address",
        MAX_EMAIL_LENGTH,
        validators=[Regexp(EMAIL_PATTERN, message="Enter an e-mail address.")],
        widget=EmailInput(),
    )


class CodeForm(Form):
    code = TextField("Code", 12)


def describe_error(error: ServiceError) -> str:
    return MESSAGE_BY_ERROR_CODE[error.code].format(**error.details)


def authenticate_staff(email: str, code: str) -> User:
    consume_code(email, code.replace(" ", ""))
    staff = find_active_staff(email)
    if staff is None:
        raise ForbiddenError("not_staff", "email does not belong to an active staff account.")
    return staff


def render_step(template: str, form: Form) -> ResponseReturnValue:
    page = render_template(
        f"back_office/sign_in/{template}",
        form=form,
        email=session.get(PENDING_EMAIL_KEY),
        return_path=get_return_path(),
    )
    return page, HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK


@blueprint.route("/", methods=["GET", "POST"])
@limit_code_requests
def enter_email() -> ResponseReturnValue:
    form = EmailForm(request.form, email=session.get(PENDING_EMAIL_KEY))
    if request.method == "POST" and form.validate():
        try:
            request_code(form.data["email"], Language.ENGLISH)
        except ServiceError as error:
            form.email.errors = [describe_error(error)]
            return render_step("email.html", form)
        session[PENDING_EMAIL_KEY] = form.data["email"]
        if "resend" in request.form:
            flash("Check your inbox again, and use the newest code.")
        return redirect(url_for(".enter_code", url=get_return_path()))
    return render_step("email.html", form)


@blueprint.route("/code/", methods=["GET", "POST"])
def enter_code() -> ResponseReturnValue:
    if PENDING_EMAIL_KEY not in session:
        return redirect(url_for(".enter_email", url=get_return_path()))
    form = CodeForm(request.form)
    if request.method == "POST" and form.validate():
        try:
            staff = authenticate_staff(session[PENDING_EMAIL_KEY], form.data["code"])
        except ServiceError as error:
            form.code.errors = [describe_error(error)]
            return render_step("code.html", form)
        del session[PENDING_EMAIL_KEY]
        start_staff_session(staff)
        db.session.commit()
        return redirect(get_return_path() or url_for("admin.index_view"))
    return render_step("code.html", form)
