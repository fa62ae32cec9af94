from marshmallow import fields, validate

from refolo.api.pagination import create_page_schema
from refolo.api.schemas import BaseSchema, Text, UtcDateTime, create_idempotency_key_field
from refolo.wind.compass import COMPASS_POINTS

MIN_SPEED_KN = 5
MAX_MINIMUM_SPEED_KN = 60
MAX_MAXIMUM_SPEED_KN = 80
SPOT_ID_LENGTH = validate.Length(min=1, max=100)
MINIMUM_SPEED_RANGE = validate.Range(MIN_SPEED_KN, MAX_MINIMUM_SPEED_KN)
HOUR_RANGE = validate.Range(0, 23)


class WindAlertUpdateInputSchema(BaseSchema):
    spot_id = Text(validate=SPOT_ID_LENGTH)
    min_kn = fields.Integer(strict=True, validate=MINIMUM_SPEED_RANGE)
    max_kn = fields.Integer(
        strict=True,
        allow_none=True,
        validate=validate.Range(MIN_SPEED_KN + 1, MAX_MAXIMUM_SPEED_KN),
    )
    directions = fields.List(
        Text(validate=validate.OneOf([point.value for point in COMPASS_POINTS])),
        validate=validate.Length(max=len(COMPASS_POINTS)),
    )
    active_days = fields.List(
        fields.Integer(strict=True, validate=validate.Range(0, 6)),
        validate=validate.Length(min=1, max=7),
    )
    from_hour = fields.Integer(strict=True, allow_none=True, validate=HOUR_RANGE)
    to_hour = fields.Integer(strict=True, allow_none=True, validate=HOUR_RANGE)
    enabled = fields.Boolean()


class WindAlertInputSchema(WindAlertUpdateInputSchema):
    spot_id = Text(required=True, validate=SPOT_ID_LENGTH)
    min_kn = fields.Integer(required=True, strict=True, validate=MINIMUM_SPEED_RANGE)
    idempotency_key = create_idempotency_key_field()


class WindAlertSchema(BaseSchema):
    id = fields.String(required=True)
    user_id = fields.String(required=True)
    spot_id = fields.String(required=True)
    spot_name = fields.String(required=True, attribute="spot.name")
    min_kn = fields.Integer(required=True)
    max_kn = fields.Integer(required=True, allow_none=True)
    directions = fields.List(fields.String(), required=True)
    active_days = fields.List(fields.Integer(), required=True)
    from_hour = fields.Integer(required=True, allow_none=True)
    to_hour = fields.Integer(required=True, allow_none=True)
    enabled = fields.Boolean(required=True)
    last_fired_at = UtcDateTime(required=True, allow_none=True)


class AlertNotificationSchema(BaseSchema):
    id = fields.String(required=True)
    spot_id = fields.String(required=True)
    spot_name = fields.String(required=True, attribute="spot.name")
    fired_at = UtcDateTime(required=True)
    reading_time = UtcDateTime(required=True)
    speed_kn = fields.Float(required=True)
    gust_kn = fields.Float(required=True, allow_none=True)
    dir_deg = fields.Integer(required=True, allow_none=True)


class PushTokenInputSchema(BaseSchema):
    # ASCII, so that the longest token fits an entry of the unique index.
    token = Text(
        required=True, validate=[validate.Length(min=1, max=2048), validate.Regexp(r"^[!-~]+$")]
    )


WindAlertPageSchema = create_page_schema(WindAlertSchema)
AlertNotificationPageSchema = create_page_schema(AlertNotificationSchema)
