from marshmallow import fields

from refolo.api.schemas import BaseSchema


class AuthorSchema(BaseSchema):
    """What other members may see of a user."""

    id = fields.String(required=True)
    display_name = fields.String(required=True, allow_none=True)
