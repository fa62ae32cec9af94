import pytest

from refolo.magazine.models import Edition
from refolo.media.models import MediaFile
from tests.admin.factories import create_pdf_upload, create_text_upload, list_rows
from tests.admin.staff_client import get_text

FIELDS = {"title": "January", "issue_date": "2027-01-01"}


def edit_edition(staff_client, edition, **fields):
    return staff_client.edit(f"/admin/editions/edit/?id={edition.id}", {**FIELDS, **fields})


@pytest.fixture
def edition(staff_client):
    fields = {**FIELDS, "pdf_file": create_pdf_upload(page_count=2)}
    staff_client.post("/admin/editions/new/", fields)
    return list_rows(Edition)[0]


def test_cover_has_the_shape_of_page_one(edition):
    assert edition.cover.width / edition.cover.height == pytest.approx(300 / 400, abs=0.01)


@pytest.mark.parametrize("path", ["/admin/editions/", "/admin/editions/edit/?id={}"])
def test_page_shows_the_page_count(staff_client, edition, path):
    assert "2 pages" in staff_client.read_page(path.format(edition.id))


def test_title_can_change_without_a_new_file(staff_client, edition):
    edit_edition(staff_client, edition, title="Winter issue")

    assert [(row.title, row.page_count) for row in list_rows(Edition)] == [("Winter issue", 2)]


def test_corrected_pdf_replaces_the_old_files(staff_client, edition):
    edit_edition(staff_client, edition, pdf_file=create_pdf_upload(page_count=3))

    assert [row.page_count for row in list_rows(Edition)] == [3]
    assert len(list_rows(MediaFile)) == 2


def test_unreadable_pdf_leaves_the_edition_unchanged(staff_client, edition):
    response = edit_edition(staff_client, edition, pdf_file=create_text_upload())

    assert "isn’t a readable PDF" in get_text(response)
    assert list_rows(Edition) == [edition]


def test_deletion_erases_the_files(staff_client, edition):
    staff_client.post(f"/admin/editions/delete/?id={edition.id}")

    assert list_rows(MediaFile) == []
