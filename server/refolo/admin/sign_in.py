"""Staff sign-in by e-mail code. No response tells a staff address from any other."""

import logging
from http import HTTPStatus

from flask import Blueprint, flash, redirect, render_template, request, session, url_for
from flask.typing import ResponseReturnValue
from wtforms import Form
from wtforms.validators import Regexp
from wtforms.widgets import EmailInput

from refolo.accounts.models import User
from refolo.accounts.sign_in import consume_code, limit_code_requests, request_code
from refolo.admin.fields import TextField
from refolo.admin.guards import register_guards
from refolo.admin.return_path import get_return_path
from refolo.admin.sessions import start_staff_session
from refolo.admin.staff import find_active_staff
from refolo.errors import InvalidInputError, ServiceError
from refolo.extensions import db

logger = logging.getLogger(__name__)

PENDING_EMAIL_KEY = "staff_pending_email"

blueprint = Blueprint("admin_sign_in", __name__, url_prefix="/admin/sign-in")
register_guards(blueprint)


class EmailForm(Form):
    email = TextField(
        "E-mail address",
        254,
        validators=[Regexp(r"[^@\s]+@[^@\s]+$", message="Enter an e-mail address.")],
        widget=EmailInput(),
    )


class CodeForm(Form):
    code = TextField("Code", 12)


def send_code_to_staff(email: str) -> None:
    """Mail a code if `email` is staff. A failure is only logged, as showing it would tell."""
    staff = find_active_staff(email)
    if staff is None:
        return
    try:
        request_code(email, staff.language)
    except ServiceError as error:
        logger.warning("Staff sign-in code not sent", extra={"error_code": error.code})


def authenticate_staff(email: str, code: str) -> User | None:
    staff = find_active_staff(email)
    if staff is None:
        return None
    try:
        consume_code(email, code.replace(" ", ""))
    except InvalidInputError:
        return None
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
        send_code_to_staff(form.data["email"])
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
        staff = authenticate_staff(session[PENDING_EMAIL_KEY], form.data["code"])
        if staff is not None:
            del session[PENDING_EMAIL_KEY]
            start_staff_session(staff)
            db.session.commit()
            return redirect(get_return_path() or url_for("admin.index_view"))
        form.code.errors = ["That code is wrong or has expired. Check it, or send a new one."]
    return render_step("code.html", form)
