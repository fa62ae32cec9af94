from datetime import date

import pytest

from tests.magazine.factories import SAMPLE_FILE_CONTENT, EditionFactory, VideoFactory, get_time_in


def test_videos_are_listed_newest_first(client):
    VideoFactory(title="Older", published_at=get_time_in(days=-2))
    VideoFactory(title="Newer", published_at=get_time_in(days=-1))

    assert [item["title"] for item in client.get("/videos").json["items"]] == ["Newer", "Older"]


@pytest.mark.parametrize("is_scheduled", [False, True], ids=["draft", "scheduled"])
def test_unpublished_video_never_leaves_server(client, is_scheduled):
    video = VideoFactory(published_at=get_time_in(hours=1) if is_scheduled else None)

    assert client.get("/videos").json["items"] == []
    assert client.get(f"/videos/{video.id}").status_code == 404


def test_video_url_serves_byte_ranges(client):
    video_url = client.get(f"/videos/{VideoFactory().id}").json["url"]

    with client.get(video_url, headers={"Range": "bytes=2-4"}) as response:
        assert (response.status_code, response.data) == (206, SAMPLE_FILE_CONTENT[2:5])


def test_editions_are_listed_by_issue_date(client):
    EditionFactory(issue_date=date(2026, 7, 1))
    EditionFactory(issue_date=date(2026, 5, 1))

    items = client.get("/editions").json["items"]

    assert [item["issueDate"] for item in items] == ["2026-07-01", "2026-05-01"]


def test_edition_byte_count_equals_download_size(client):
    item = client.get(f"/editions/{EditionFactory().id}").json

    with client.get(item["pdfUrl"], headers={"Accept-Encoding": "gzip"}) as response:
        assert len(response.data) == item["byteCount"]


@pytest.mark.parametrize(
    ("path", "factory"), [("/videos", VideoFactory), ("/editions", EditionFactory)]
)
def test_list_runs_one_query(client, executed_statements, path, factory):
    factory.create_batch(3)
    executed_statements.clear()

    assert len(client.get(path).json["items"]) == 3
    assert len(executed_statements) == 1
