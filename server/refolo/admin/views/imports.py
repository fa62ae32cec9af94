"""Data-file upload and the import log."""

from collections.abc import Sequence
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any, ClassVar

from flask import flash, redirect
from flask_admin.base import expose
from flask_admin.helpers import get_form_data, validate_form_on_submit
from sqlalchemy import ColumnElement
from wtforms import Form, IntegerField, SelectChoice
from wtforms.validators import NumberRange, Optional

from refolo.admin.fields import OptionalSelectField, TextField, UploadField, build_choices
from refolo.admin.formatting import format_count
from refolo.admin.uploads import MAX_DATA_FILE_BYTES, compute_request_limit
from refolo.admin.views.base import ListView
from refolo.admin.views.spots import list_spot_choices
from refolo.ingestion.models import ImportLog, ImportSource, ImportStatus
from refolo.ingestion.options import DataKind, DateOrder, ImportOptions, Unit
from refolo.ingestion.service import import_file

UNSET_CHOICE = SelectChoice("", "As the file says")
# The singular and plural noun of each key of `ImportLog.counts`.
NOUNS_BY_COUNT_NAME = {
    "tides": ("tide time", "tide times"),
    "currents": ("current prediction", "current predictions"),
    "forecasts": ("forecast hour", "forecast hours"),
    "readings": ("wind reading", "wind readings"),
    "warnings": ("warning", "warnings"),
    "withdrawn_warnings": ("warning withdrawn", "warnings withdrawn"),
    "warnings_without_port": ("warning for other areas", "warnings for other areas"),
    "superseded_messages": ("older bulletin skipped", "older bulletins skipped"),
    "superseded_forecasts": ("older forecast hour skipped", "older forecast hours skipped"),
}


def describe_counts(log: ImportLog) -> str:
    phrases = [
        format_count(count, *NOUNS_BY_COUNT_NAME.get(name, (name, name)))
        for name, count in log.counts.items()
    ]
    return ", ".join(phrases) or "nothing new"


class ImportForm(Form):
    data_file = UploadField(
        "Data file",
        MAX_DATA_FILE_BYTES,
        is_required=True,
        description="A forecast (GRIB), a warning bulletin (CAP), or a table (CSV or JSON).",
    )
    port_id = OptionalSelectField(
        "Port or spot", choices=lambda: [UNSET_CHOICE, *list_spot_choices()]
    )
    time_zone = TextField(
        "Time zone",
        64,
        is_required=False,
        description="A zone’s name, or an offset such as UTC+1 if the table ignores summer time.",
    )
    unit = OptionalSelectField("Unit", choices=[UNSET_CHOICE, *build_choices(Unit)])
    kind = OptionalSelectField("Kind of data", choices=[UNSET_CHOICE, *build_choices(DataKind)])
    date_order = OptionalSelectField(
        "Date order", choices=[UNSET_CHOICE, *build_choices(DateOrder)]
    )
    flood_direction = IntegerField(
        "Flood direction",
        [Optional(), NumberRange(0, 360, "Enter whole degrees from 0 to 360.")],
        description="For a current table: the degrees that a positive current flows to.",
    )


def import_upload(form: ImportForm) -> ImportLog:
    option_values = form.data
    upload = option_values.pop("data_file")
    with TemporaryDirectory() as directory:
        path = Path(directory) / "upload"
        upload.save(path)
        options = ImportOptions(**option_values)
        return import_file(path, upload.filename, ImportSource.BACK_OFFICE, options)


class ImportView(ListView[ImportLog]):
    model_class = ImportLog
    can_create = True
    max_request_bytes = compute_request_limit(MAX_DATA_FILE_BYTES)
    column_searchable_list = ("file_name",)
    chip_labels: ClassVar = {"all": "All", "refused": "Refused"}

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        return {"refused": ImportLog.status == ImportStatus.REFUSED}

    def build_ordering(self) -> Sequence[Any]:
        return [ImportLog.created_at.desc(), ImportLog.id]

    def build_rows(self, items: Sequence[ImportLog]) -> Sequence[Any]:
        """Pair each log entry with the cause of its refusal, or with what it imported."""
        return [(log, log.message or describe_counts(log).capitalize()) for log in items]

    @expose("/new/", methods=("GET", "POST"))
    def create_view(self) -> Any:
        form = ImportForm(get_form_data())
        if validate_form_on_submit(form):
            log = import_upload(form)
            if log.status == ImportStatus.IMPORTED:
                flash(f"{log.file_name} was imported: {describe_counts(log)}.")
                return redirect(self.get_url(".index_view"))
            form.form_errors.append(f"The file was refused, and nothing changed. {log.message}")
        template = "back_office/imports/form.html"
        return self.render_form(template, form, return_url=self.get_return_url())
