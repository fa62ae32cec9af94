"""The e-mail that carries a one-time code."""

from datetime import timedelta
from enum import StrEnum

from flask import render_template
from flask_mail import Message

from refolo.accounts.models import Language
from refolo.context import get_config


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


TEXTS_BY_LANGUAGE = {
    Language.ENGLISH: {
        "subject": "{code} is your Refolo code",
        CodePurpose.SIGN_IN: "Enter this code to sign in to Refolo:",
        CodePurpose.DELETE_ACCOUNT: "Enter this code to delete your Refolo account for good:",
        "validity": "It works once and expires in {minute_count} minutes. Don’t share it.",
        "footer": "If you didn’t ask for it, you can ignore this e-mail.",
    },
    Language.ITALIAN: {
        "subject": "{code} è il tuo codice Refolo",
        CodePurpose.SIGN_IN: "Inserisci questo codice per accedere a Refolo:",
        CodePurpose.DELETE_ACCOUNT: "Inserisci questo codice per eliminare il tuo account Refolo:",
        "validity": "Vale una sola volta e scade tra {minute_count} minuti. Non condividerlo.",
        "footer": "Se non l’hai richiesto, puoi ignorare questa e-mail.",
    },
}


def build_code_mail(
    email: str, code: str, lifetime: timedelta, language: Language, purpose: CodePurpose
) -> Message:
    texts = TEXTS_BY_LANGUAGE[language]
    paragraphs = {
        "instruction": texts[purpose],
        "code": code,
        "validity": texts["validity"].format(minute_count=lifetime // timedelta(minutes=1)),
        "footer": texts["footer"],
        "publisher_name": get_config().publisher.name,
    }
    return Message(
        subject=texts["subject"].format(code=code),
        recipients=[email],
        body="\n\n".join(paragraphs.values()),
        html=render_template("accounts/code_mail.html", language=language, **paragraphs),
    )
