"""Videos. The duration and the default thumbnail come from the uploaded file."""

from collections.abc import Sequence
from typing import Any, ClassVar

from flask_admin.helpers import get_form_data
from sqlalchemy import ColumnElement
from sqlalchemy.orm import joinedload
from wtforms import Form

from refolo.admin.fields import TextField, UploadField
from refolo.admin.publication import (
    PUBLICATION_CHIP_LABELS,
    PublicationForm,
    build_publication_filters,
    describe_lost_favourites,
)
from refolo.admin.uploads import (
    MAX_IMAGE_BYTES,
    MAX_VIDEO_BYTES,
    ImageUploadField,
    compute_request_limit,
    delete_replaced_media,
    report_refusal,
)
from refolo.admin.views.base import EditorView
from refolo.magazine.models import FavouriteType, Video
from refolo.magazine.publishing import create_video, delete_video
from refolo.media.service import store_image


class VideoForm(PublicationForm):
    title = TextField("Title", 160)
    thumbnail_file = ImageUploadField("Thumbnail", "Optional: replaces the frame from the video.")


class NewVideoForm(VideoForm):
    video_file = UploadField(
        "Video file",
        MAX_VIDEO_BYTES,
        accept="video/mp4",
        is_required=True,
        description="MP4 with H.264.",
    )


class VideoView(EditorView[Video]):
    model_class = Video
    item_name = "video"
    max_request_bytes = compute_request_limit(MAX_VIDEO_BYTES, MAX_IMAGE_BYTES)
    column_searchable_list = ("title",)
    load_options = (joinedload(Video.thumbnail),)
    chip_labels: ClassVar = PUBLICATION_CHIP_LABELS

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        return build_publication_filters(Video)

    def build_ordering(self) -> Sequence[Any]:
        return [Video.published_at.desc().nulls_first(), Video.title, Video.id]

    def build_form(self, item: Video | None) -> Form:
        form_class = VideoForm if item else NewVideoForm
        return form_class(get_form_data(), item)

    def save_item(self, form: Any, item: Video | None) -> None:
        thumbnail_stream = form.thumbnail_file.data.stream if form.thumbnail_file.data else None
        if item is None:
            with report_refusal(form.video_file, form.thumbnail_file):
                video_stream = form.video_file.data.stream
                create_video(
                    form.title.data, video_stream, form.get_published_at(), thumbnail_stream
                )
            return

        item.title = form.title.data
        item.published_at = form.get_published_at()
        if thumbnail_stream:
            with report_refusal(form.thumbnail_file):
                previous_thumbnail = item.thumbnail
                item.thumbnail = store_image(thumbnail_stream)
                delete_replaced_media(previous_thumbnail)

    def describe_deletion(self, item: Video) -> list[str]:
        return [
            "The video disappears from the app, and its file is erased from the server.",
            *describe_lost_favourites(FavouriteType.VIDEO, item.id),
        ]

    def delete_item(self, item: Video) -> None:
        delete_video(item)
