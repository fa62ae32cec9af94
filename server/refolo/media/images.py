"""Decodes an untrusted image and re-encodes it as an upright JPEG without metadata."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

from PIL import Image, ImageOps

from refolo.errors import InvalidInputError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
MAX_EDGE_PIXELS = 1600
THUMBNAIL_EDGE_PIXELS = 640
JPEG_QUALITY = 82


@dataclass(frozen=True)
class EncodedImage:
    content: bytes
    thumbnail_content: bytes
    width: int
    height: int


def encode_image(stream: IO[bytes]) -> EncodedImage:
    image = decode_image(stream)
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS))
    return EncodedImage(encode_jpeg(image), encode_jpeg(thumbnail), image.width, image.height)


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


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()
