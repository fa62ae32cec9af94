"""Decodes an untrusted image and re-encodes it as an upright JPEG without metadata."""

from dataclasses import dataclass
from enum import StrEnum
from io import BytesIO
from threading import BoundedSemaphore
from typing import IO

from gevent import get_hub
from gevent.util import wrap_errors
from PIL import Image, ImageOps

from refolo.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
JPEG_QUALITY = 82
# Bounds the memory of a process, since an image is decoded whole.
ENCODING_SEMAPHORE = BoundedSemaphore(2)


class Rendition(StrEnum):
    """A size in which every image is stored. The value is the suffix of its file name."""

    FULL = ""
    THUMBNAIL = "-thumbnail"
    SMALL = "-small"


EDGE_PIXELS_BY_RENDITION = {
    Rendition.FULL: MAX_EDGE_PIXELS,
    Rendition.THUMBNAIL: 640,
    Rendition.SMALL: 320,
}


@dataclass(frozen=True)
class EncodedImage:
    content_by_rendition: dict[Rendition, bytes]
    width: int
    height: int


def encode_image(stream: IO[bytes]) -> EncodedImage:
    """Encode in a native thread, so that the gevent worker keeps serving other requests."""
    # gevent would log an exception that leaves the thread, so a refusal is returned instead.
    encode_or_refuse = wrap_errors((InvalidInputError,), encode_renditions)
    with ENCODING_SEMAPHORE:
        # Copied first: `decode_image` would report an I/O error of `stream` as a malformed image.
        content = BytesIO(stream.read())
        result: EncodedImage | InvalidInputError = get_hub().threadpool.apply(
            encode_or_refuse, (content,)
        )
    if isinstance(result, InvalidInputError):
        raise result
    return result


def encode_renditions(stream: IO[bytes]) -> EncodedImage:
    image = decode_image(stream)
    content_by_rendition = {
        rendition: encode_jpeg(image, edge_pixels)
        for rendition, edge_pixels in EDGE_PIXELS_BY_RENDITION.items()
    }
    return EncodedImage(content_by_rendition, image.width, image.height)


def decode_image(stream: IO[bytes]) -> Image.Image:
    """Return the pixels of `stream`, upright, on white, and at most MAX_EDGE_PIXELS long."""
    try:
        foreground = read_upright_pixels(stream)
    except Image.DecompressionBombError as error:
        message = f"file has more than {MAX_PIXEL_COUNT} pixels."
        raise InvalidInputError("image_too_large", message) from error
    # Pillow reports malformed data with OSError, SyntaxError, IndexError and other types.
    except Exception as error:
        message = f"file is not a complete image in one of: {', '.join(ACCEPTED_FORMATS)}."
        raise InvalidInputError("invalid_image", message) from error

    foreground.thumbnail((MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
    # A new image inherits no EXIF, XMP, ICC profile or comment.
    image = Image.new("RGB", foreground.size, "white")
    image.paste(foreground, mask=foreground)
    return image


def read_upright_pixels(stream: IO[bytes]) -> Image.Image:
    with Image.open(stream, formats=ACCEPTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            raise Image.DecompressionBombError(source.size)
        # Lets the JPEG decoder skip the resolution that the resize would discard.
        source.draft(None, (MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        ImageOps.exif_transpose(source, in_place=True)
        return source.convert("RGBA")


def encode_jpeg(image: Image.Image, max_edge_pixels: int) -> bytes:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge_pixels, max_edge_pixels))
    output = BytesIO()
    resized_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
