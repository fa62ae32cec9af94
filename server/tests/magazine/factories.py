from datetime import date, timedelta
from io import BytesIO

import av
from factory import LazyFunction, Sequence
from PIL import Image

from refolo.clock import get_current_time
from refolo.magazine.models import Article, ArticleCategory, Edition, Video
from refolo.media.models import MediaKind
from refolo.media.service import store_file
from tests.media.factories import create_photo
from tests.support.factories import BaseFactory

FRAMES_PER_SECOND = 5
SAMPLE_FILE_CONTENT = b"0123456789"


def get_time_in(**duration):
    return get_current_time() + timedelta(**duration)


def create_video_stream(colors=("red", "red", "blue", "blue"), codec="libx264", pix_fmt="yuv420p"):
    """Return an MP4 that shows each of `colors` for one second."""
    output = BytesIO()
    with av.open(output, "w", format="mp4") as container:
        stream = container.add_stream(codec, FRAMES_PER_SECOND)
        stream.width, stream.height, stream.pix_fmt = 64, 48, pix_fmt
        for color in colors:
            for _ in range(FRAMES_PER_SECOND):
                frame = av.VideoFrame.from_image(Image.new("RGB", (64, 48), color))
                container.mux(stream.encode(frame))
        container.mux(stream.encode())
    output.seek(0)
    return output


def create_pdf_stream(colors=("blue", "red", "red")):
    """Return a PDF with one page in each of `colors`."""
    first_page, *other_pages = [Image.new("RGB", (300, 400), color) for color in colors]
    output = BytesIO()
    first_page.save(output, "PDF", save_all=True, append_images=other_pages)
    output.seek(0)
    return output


class ArticleFactory(BaseFactory):
    class Meta:
        model = Article

    title = Sequence(lambda index: f"Story {index}")
    author_name = "Chiara Veltri"
    body_md = "Forty boats started."
    category = ArticleCategory.REGATTAS
    published_at = LazyFunction(get_current_time)


class VideoFactory(BaseFactory):
    class Meta:
        model = Video

    title = Sequence(lambda index: f"Video {index}")
    file = LazyFunction(lambda: store_file(BytesIO(SAMPLE_FILE_CONTENT), MediaKind.VIDEO))
    thumbnail = LazyFunction(create_photo)
    duration_sec = 90
    published_at = LazyFunction(get_current_time)


class EditionFactory(BaseFactory):
    class Meta:
        model = Edition

    title = Sequence(lambda index: f"Edition {index}")
    pdf = LazyFunction(lambda: store_file(BytesIO(SAMPLE_FILE_CONTENT), MediaKind.PDF))
    cover = LazyFunction(create_photo)
    issue_date = date(2026, 6, 1)
    page_count = 12
