from marshmallow import fields, validate

from refolo.accounts.models import Appearance, Language, SpeedUnit, UserStatus
from refolo.api.schemas import BaseSchema, Text, UtcDateTime

# Unquoted ASCII addresses only: every SMTP server can deliver these.
EMAIL_PATTERN = r"^[A-Za-z0-9.!#$%&'*+/=?^_`{|}~-]+@[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+$"
MAX_EMAIL_LENGTH = 254
CODE_LENGTH = 6
CODE_PATTERN = f"^[0-9]{{{CODE_LENGTH}}}$"
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"


def create_email_field() -> Text:
    return Text(
        required=True,
        validate=[validate.Length(max=MAX_EMAIL_LENGTH), validate.Regexp(EMAIL_PATTERN)],
    )


class AuthorSchema(BaseSchema):
    """What other members may see of a user."""

    id = fields.String(required=True)
    display_name = fields.String(required=True, allow_none=True)


class UserSchema(AuthorSchema):
    """What users see of their own account."""

    email = fields.String(required=True)
    is_profile_complete = fields.Boolean(required=True)
    units = fields.Enum(SpeedUnit, by_value=True, required=True)
    language = fields.Enum(Language, by_value=True, required=True)
    appearance = fields.Enum(Appearance, by_value=True, required=True)
    home_spot_id = fields.String(required=True, allow_none=True)
    notifications_enabled = fields.Boolean(required=True)
    email_alerts_enabled = fields.Boolean(required=True)
    status = fields.Enum(UserStatus, by_value=True, required=True)
    created_at = UtcDateTime(required=True)


class ProfileInputSchema(BaseSchema):
    display_name = Text(validate=[validate.Length(2, 40), validate.Regexp(SINGLE_LINE_PATTERN)])
    accept_terms = fields.Boolean()
    units = fields.Enum(SpeedUnit, by_value=True)
    language = fields.Enum(Language, by_value=True)
    appearance = fields.Enum(Appearance, by_value=True)
    home_spot_id = Text(allow_none=True, validate=validate.Length(max=100))
    notifications_enabled = fields.Boolean()
    email_alerts_enabled = fields.Boolean()


class CodeRequestInputSchema(BaseSchema):
    email = create_email_field()
    language = fields.Enum(Language, by_value=True)


class CodeRequestSchema(BaseSchema):
    expires_in_seconds = fields.Integer(required=True)


class VerificationInputSchema(BaseSchema):
    email = create_email_field()
    code = Text(
        required=True, validate=[validate.Length(equal=CODE_LENGTH), validate.Regexp(CODE_PATTERN)]
    )


class SessionSchema(BaseSchema):
    token = fields.String(required=True)
    user = fields.Nested(UserSchema, required=True)
