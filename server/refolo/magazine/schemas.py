from urllib.parse import urljoin

from marshmallow import fields, validate

from refolo.api.pagination import PageQuerySchema, create_page_schema
from refolo.api.schemas import BaseSchema, Text, UtcDateTime
from refolo.context import get_config
from refolo.magazine.markdown import extract_outline
from refolo.magazine.models import Article, ArticleCategory, FavouriteType
from refolo.media.schemas import MediaUrl, SmallImageUrl, ThumbnailUrl
from refolo.media.service import get_media_url


def list_image_urls(article: Article) -> list[str]:
    """Return absolute URLs: the cover, then the images of the body."""
    cover_urls = [get_media_url(article.cover)] if article.cover else []
    body_urls = extract_outline(article.body_md).image_urls
    return cover_urls + [urljoin(get_config().public_url, url) for url in body_urls]


class ArticleQuerySchema(PageQuerySchema):
    category = fields.Enum(ArticleCategory, by_value=True)
    search_query = Text(data_key="q", validate=validate.Length(max=100))


class ArticleSchema(BaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    author_name = fields.String(required=True, allow_none=True)
    category = fields.Enum(ArticleCategory, by_value=True, required=True)
    published_at = UtcDateTime(required=True)
    body_md = fields.String(required=True)
    reading_minutes = fields.Function(
        lambda article: extract_outline(article.body_md).reading_minutes,
        required=True,
        metadata={"type": "integer"},
    )
    cover_url = MediaUrl(attribute="cover", required=True, dump_only=True, allow_none=True)
    thumb_url = ThumbnailUrl(attribute="cover", required=True, dump_only=True, allow_none=True)
    small_image_url = SmallImageUrl(
        attribute="cover", required=True, dump_only=True, allow_none=True
    )
    image_urls = fields.Function(
        list_image_urls, required=True, metadata={"type": "array", "items": {"type": "string"}}
    )


class VideoSchema(BaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    url = MediaUrl(attribute="file", required=True, dump_only=True)
    thumb_url = ThumbnailUrl(attribute="thumbnail", required=True, dump_only=True)
    duration_sec = fields.Integer(required=True)
    published_at = UtcDateTime(required=True)


class EditionSchema(BaseSchema):
    id = fields.String(required=True)
    title = fields.String(required=True)
    issue_date = fields.Date(required=True)
    cover_url = MediaUrl(attribute="cover", required=True, dump_only=True)
    thumb_url = ThumbnailUrl(attribute="cover", required=True, dump_only=True)
    pdf_url = MediaUrl(attribute="pdf", required=True, dump_only=True)
    byte_count = fields.Integer(attribute="pdf.byte_count", required=True)
    page_count = fields.Integer(required=True)


class FavouriteQuerySchema(PageQuerySchema):
    item_type = fields.Enum(FavouriteType, by_value=True)


class FavouriteKeySchema(BaseSchema):
    item_type = fields.Enum(FavouriteType, by_value=True, required=True)
    item_id = fields.String(required=True)


class FavouriteSchema(FavouriteKeySchema):
    added_at = UtcDateTime(required=True)
    article = fields.Nested(ArticleSchema, required=True, allow_none=True)
    video = fields.Nested(VideoSchema, required=True, allow_none=True)


ArticlePageSchema = create_page_schema(ArticleSchema)
VideoPageSchema = create_page_schema(VideoSchema)
EditionPageSchema = create_page_schema(EditionSchema)
FavouritePageSchema = create_page_schema(FavouriteSchema)
FavouriteKeyPageSchema = create_page_schema(FavouriteKeySchema)
