import re
from datetime import timedelta
from functools import wraps
from typing import Any, cast

from flask import Blueprint, Response, request, send_file
from flask.typing import ResponseReturnValue

from refolo.accounts.authentication import get_current_user, get_current_user_id, require_member
from refolo.api.blueprint import ApiBlueprint, View
from refolo.api.error_handlers import handle_service_error
from refolo.errors import NotFoundError
from refolo.extensions import db, limiter
from refolo.media import service, storage
from refolo.media.errors import to_storage_full_error
from refolo.media.schemas import PhotoSchema, PhotoUploadSchema

MULTIPART_OVERHEAD_BYTES = 64 * 1024
FILE_NAME_PATTERN = re.compile(r"[0-9a-f]{32}(-thumbnail|-small)?\.(jpg|mp4|pdf)")
FILE_CACHE_LIFETIME = timedelta(days=365)

blueprint = ApiBlueprint("media", __name__)
file_blueprint = Blueprint("media_files", __name__)
BLUEPRINTS = [blueprint, file_blueprint]


@blueprint.before_request
def raise_request_size_limit() -> None:
    request.max_content_length = service.MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.errorhandler(OSError)
def handle_full_disk(error: OSError) -> ResponseReturnValue:
    """Werkzeug buffers a large upload in TMPDIR, which can fill up before `storage` runs."""
    return handle_service_error(to_storage_full_error(error))


def release_database_connection(view: View) -> View:
    """End the transaction of the authentication, so that a slow upload holds no connection."""

    @wraps(view)
    def wrapper(*args: Any, **kwargs: Any) -> Any:
        db.session.commit()
        return view(*args, **kwargs)

    return cast(View, wrapper)


@blueprint.post("/media")
@require_member
@limiter.limit("200 per hour", key_func=get_current_user_id)
@release_database_connection
@blueprint.arguments(PhotoUploadSchema, location="files")
@blueprint.response(201, PhotoSchema)
def upload_photo(files: dict[str, Any]) -> dict[str, Any]:
    """Store a JPEG, PNG or WebP of at most 8 MB. Answers 507 when the media disk is full."""
    photo = service.store_upload(files["file"].stream, get_current_user())
    db.session.commit()
    return {
        "url": service.get_media_url(photo),
        "thumbnail_url": service.get_thumbnail_url(photo),
        "width": photo.width,
        "height": photo.height,
    }


@file_blueprint.get("/media/<file_name>")
def get_media_file(file_name: str) -> Response:
    """Serve a stored file with byte ranges. The content of a file name never changes."""
    path = storage.get_file_path(file_name)
    if not FILE_NAME_PATTERN.fullmatch(file_name) or not path.is_file():
        raise NotFoundError("media file", file_name)
    response = send_file(path, max_age=int(FILE_CACHE_LIFETIME.total_seconds()))
    response.cache_control.immutable = True
    return response
