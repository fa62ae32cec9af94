"""Reads the metadata and a preview image of an uploaded video or PDF."""

from dataclasses import dataclass
from typing import IO

import av
import pypdfium2
from av.container import InputContainer
from PIL.Image import Image

from refolo.errors import InvalidInputError

# The only encoding that every supported Android and iOS version decodes.
VIDEO_CODEC = "h264"
VIDEO_PIXEL_FORMATS = ("yuv420p", "yuvj420p")
# Many videos fade in, so the first frame is a poor thumbnail.
THUMBNAIL_TIME_SEC = 2
COVER_EDGE_PIXELS = 1200


@dataclass(frozen=True)
class VideoDetails:
    duration_sec: int
    frame: Image


@dataclass(frozen=True)
class PdfDetails:
    page_count: int
    first_page: Image


def inspect_video(stream: IO[bytes]) -> VideoDetails:
    """Raise InvalidInputError unless `stream` is an H.264 MP4. Rewinds `stream`."""
    try:
        # An explicit format stops FFmpeg from following the URLs of an uploaded playlist.
        with av.open(stream, mode="r", format="mp4") as container:
            check_video_encoding(container)
            duration_sec = (container.duration or 0) / av.time_base
            frame = decode_frame(container, min(THUMBNAIL_TIME_SEC, duration_sec / 2))
    except av.FFmpegError as error:
        raise InvalidInputError("invalid_video", "The file is not a readable MP4.") from error
    stream.seek(0)
    return VideoDetails(max(1, round(duration_sec)), frame)


def check_video_encoding(container: InputContainer) -> None:
    if not container.streams.video:
        raise InvalidInputError("invalid_video", "The file has no video stream.")
    codec = container.streams.video[0].codec_context
    if codec.name != VIDEO_CODEC or codec.pix_fmt not in VIDEO_PIXEL_FORMATS:
        message = f"The video is {codec.name} ({codec.pix_fmt}); phones need H.264 (yuv420p)."
        raise InvalidInputError("invalid_video", message)


def decode_frame(container: InputContainer, time_sec: float) -> Image:
    """Return the first frame at or after `time_sec`, upright."""
    for frame in container.decode(video=0):
        if frame.time >= time_sec:
            image: Image = frame.to_image()  # type: ignore[no-untyped-call]
            return image.rotate(frame.rotation, expand=True)
    raise InvalidInputError("invalid_video", f"The video has no frame at {time_sec:.1f} s.")


def inspect_pdf(stream: IO[bytes]) -> PdfDetails:
    """Raise InvalidInputError unless `stream` is a PDF without a password. Rewinds `stream`."""
    try:
        with pypdfium2.PdfDocument(stream) as document:
            page = document[0]
            bitmap = page.render(scale=COVER_EDGE_PIXELS / max(page.get_size()))
            details = PdfDetails(len(document), bitmap.to_pil().convert("RGB"))
    except pypdfium2.PdfiumError as error:
        message = "The file is not a readable PDF, or it needs a password."
        raise InvalidInputError("invalid_pdf", message) from error
    stream.seek(0)
    return details
