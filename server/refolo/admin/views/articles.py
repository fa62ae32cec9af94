"""Articles, with the Markdown preview and the upload of images for their text."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any, ClassVar

from flask import request
from flask.typing import ResponseReturnValue
from flask_admin.base import expose
from flask_admin.helpers import get_form_data
from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload
from wtforms import BooleanField, Form, ValidationError

from refolo.admin.error_pages import render_error_page
from refolo.admin.fields import EnumField, MultilineField, TextField
from refolo.admin.publication import (
    PUBLICATION_CHIP_LABELS,
    Publication,
    PublicationForm,
    build_publication_filters,
    describe_lost_favourites,
)
from refolo.admin.uploads import (
    MAX_IMAGE_BYTES,
    ImageUploadField,
    compute_request_limit,
    delete_replaced_media,
    report_refusal,
)
from refolo.admin.views.base import EditorView
from refolo.extensions import db
from refolo.magazine.markdown import render_markdown
from refolo.magazine.models import Article, ArticleCategory, FavouriteType
from refolo.magazine.publishing import delete_article
from refolo.media.service import get_media_url, store_image

MAX_BODY_LENGTH = 100_000


class ArticleForm(PublicationForm):
    title = TextField("Title", 160)
    body_md = MultilineField("Text", MAX_BODY_LENGTH, is_required=False, empty_value="")
    category = EnumField("Category", ArticleCategory)
    author_name = TextField("Author (optional)", 80, is_required=False)
    cover_file = ImageUploadField("Cover image")
    remove_cover = BooleanField("Remove the cover")

    def validate_body_md(self, field: MultilineField) -> None:
        if not field.data and self.publication.data != Publication.DRAFT:
            raise ValidationError("Write the text, or keep the article as a draft.")


class InlineImageForm(Form):
    image = ImageUploadField("Image", is_required=True)


class ArticleView(EditorView[Article]):
    model_class = Article
    form = ArticleForm
    item_name = "article"
    max_request_bytes = compute_request_limit(MAX_IMAGE_BYTES)
    column_searchable_list = ("title", "author_name")
    load_options = (joinedload(Article.cover),)
    chip_labels: ClassVar = PUBLICATION_CHIP_LABELS

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        return build_publication_filters(Article)

    def build_ordering(self) -> Sequence[Any]:
        return [Article.published_at.desc().nulls_first(), Article.title, Article.id]

    def save_item(self, form: ArticleForm, item: Article | None) -> None:
        article = item or Article()
        for name in ("title", "body_md", "category", "author_name"):
            form[name].populate_obj(article, name)
        article.published_at = form.get_published_at()
        db.session.add(article)

        upload = form.cover_file.data
        if upload or form.remove_cover.data:
            with report_refusal(form.cover_file):
                previous_cover = article.cover
                article.cover = store_image(upload.stream) if upload else None
                delete_replaced_media(previous_cover)

    def describe_deletion(self, item: Article) -> list[str]:
        return [
            "The article and its cover disappear from the app, and shared links stop working.",
            *describe_lost_favourites(FavouriteType.ARTICLE, item.id),
        ]

    def delete_item(self, item: Article) -> None:
        delete_article(item)

    @expose("/preview/", methods=("POST",))
    def preview_view(self) -> ResponseReturnValue:
        return render_markdown(request.form.get("body_md", "")[:MAX_BODY_LENGTH])

    @expose("/images/", methods=("POST",))
    def upload_image_view(self) -> ResponseReturnValue:
        form = InlineImageForm(get_form_data())
        if form.validate():
            with report_refusal(form.image):
                media = store_image(form.image.data.stream)
                db.session.commit()
                return {"url": get_media_url(media)}
        status = HTTPStatus.UNPROCESSABLE_ENTITY
        return render_error_page(status, "The image wasn’t added", form.image.errors[0])
