from flask_smorest.fields import Upload
from marshmallow import fields

from refolo.api.schemas import BaseSchema


class PhotoUploadSchema(BaseSchema):
    file = Upload(required=True)


class PhotoSchema(BaseSchema):
    url = fields.String(required=True)
    thumbnail_url = fields.String(required=True)
    width = fields.Integer(required=True)
    height = fields.Integer(required=True)
