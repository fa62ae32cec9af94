"""The editions of the newsstand. The cover is rendered from page 1 of the PDF."""

from collections.abc import Sequence
from typing import Any

from flask_admin.helpers import get_form_data
from sqlalchemy.orm import joinedload
from wtforms import Form

from refolo.admin.fields import CalendarDateField, TextField, UploadField
from refolo.admin.uploads import MAX_PDF_BYTES, compute_request_limit, report_refusal
from refolo.admin.views.base import EditorView
from refolo.clock import get_region_date
from refolo.magazine.models import Edition
from refolo.magazine.publishing import create_edition, delete_edition

PDF_MEDIA_TYPE = "application/pdf"


class EditionForm(Form):
    title = TextField("Title", 160)
    issue_date = CalendarDateField("Issue date", default=get_region_date)
    pdf_file = UploadField(
        "Replace the PDF",
        MAX_PDF_BYTES,
        accept=PDF_MEDIA_TYPE,
        description="Optional: a corrected file also renews the cover.",
    )


class NewEditionForm(EditionForm):
    pdf_file = UploadField(
        "PDF",
        MAX_PDF_BYTES,
        accept=PDF_MEDIA_TYPE,
        is_required=True,
        description="Page 1 becomes the cover.",
    )


class EditionView(EditorView[Edition]):
    model_class = Edition
    item_name = "edition"
    max_request_bytes = compute_request_limit(MAX_PDF_BYTES)
    load_options = (joinedload(Edition.cover),)

    def build_ordering(self) -> Sequence[Any]:
        return [Edition.issue_date.desc(), Edition.id]

    def build_form(self, item: Edition | None) -> Form:
        form_class = EditionForm if item else NewEditionForm
        return form_class(get_form_data(), item)

    def save_item(self, form: Any, item: Edition | None) -> None:
        if item and not form.pdf_file.data:
            item.title = form.title.data
            item.issue_date = form.issue_date.data
            return
        # A replaced PDF gets a new edition id, so that no phone keeps its offline copy as current.
        with report_refusal(form.pdf_file):
            create_edition(form.title.data, form.issue_date.data, form.pdf_file.data.stream)
            if item:
                delete_edition(item)

    def describe_deletion(self, item: Edition) -> list[str]:
        return ["The edition disappears from the newsstand, and its PDF is erased from the server."]

    def delete_item(self, item: Edition) -> None:
        delete_edition(item)
