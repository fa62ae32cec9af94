import errno
import os
from io import BytesIO
from tempfile import SpooledTemporaryFile
from unittest.mock import patch

from PIL import Image

from refolo.extensions import db
from refolo.media.service import store_image


def create_image_bytes(size=(800, 600), image_format="JPEG", mode="RGB", color="teal", **options):
    output = BytesIO()
    Image.new(mode, size, color).save(output, image_format, **options)
    return output.getvalue()


def create_photo(user=None):
    """Store and commit a small image."""
    photo = store_image(BytesIO(create_image_bytes((80, 60))), user)
    db.session.commit()
    return photo


def fail_upload_buffering(error_number=errno.ENOSPC):
    """Return a patch under which moving an upload from memory to TMPDIR raises OSError."""
    error = OSError(error_number, os.strerror(error_number))
    return patch.object(SpooledTemporaryFile, "rollover", side_effect=error)
