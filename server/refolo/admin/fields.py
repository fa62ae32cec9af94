"""WTForms fields with the parsing rules and messages of the back office."""

import os
import re
from collections.abc import Callable, Sequence
from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Any

from werkzeug.datastructures import FileStorage
from wtforms import (
    DateField,
    DateTimeLocalField,
    Field,
    FileField,
    SelectChoice,
    SelectField,
    SelectMultipleField,
    StringField,
)
from wtforms.validators import DataRequired, InputRequired, Length
from wtforms.widgets import CheckboxInput, ListWidget, TextArea, TextInput

from refolo.admin.formatting import format_megabytes
from refolo.admin.labels import get_label
from refolo.context import get_config

MIN_YEAR = 1900
MAX_YEAR = 2100
DECIMAL_PATTERN = re.compile(r"[-+]?[0-9]{1,3}([.,][0-9]{1,20})?")


def build_choices(enum_class: type[StrEnum]) -> list[SelectChoice]:
    return [SelectChoice(member.value, get_label(member)) for member in enum_class]


def check_year(day: date | None) -> date | None:
    if day is not None and not MIN_YEAR <= day.year <= MAX_YEAR:
        raise ValueError(f"Enter a year between {MIN_YEAR} and {MAX_YEAR}.")
    return day


class TextField(StringField):
    """Trimmed text. Empty input becomes `empty_value`."""

    def __init__(
        self,
        label: str,
        max_length: int,
        *,
        is_required: bool = True,
        empty_value: str | None = None,
        validators: Sequence[Any] = (),
        **kwargs: Any,
    ) -> None:
        presence_checks = [DataRequired("Fill in this field.")] if is_required else []
        length_check = Length(max=max_length, message="Use at most %(max)d characters.")
        super().__init__(label, [*presence_checks, length_check, *validators], **kwargs)
        self.empty_value = empty_value

    def process_formdata(self, valuelist: list[Any]) -> None:
        text = str(valuelist[0]) if valuelist else ""
        self.data = text.replace("\r\n", "\n").strip() or self.empty_value


class MultilineField(TextField):
    widget = TextArea()


class EnumField(SelectField):
    def __init__(self, label: str, enum_class: type[StrEnum], **kwargs: Any) -> None:
        super().__init__(label, choices=build_choices(enum_class), coerce=enum_class, **kwargs)


class OptionalSelectField(SelectField):
    """A select whose choice with the value "" stands for None."""

    def __init__(self, label: str, **kwargs: Any) -> None:
        super().__init__(label, coerce=lambda value: value or None, **kwargs)


class CheckboxListField(SelectMultipleField):
    widget = ListWidget(prefix_label=False)
    option_widget = CheckboxInput()


class CalendarDateField(DateField):
    def __init__(self, label: str, **kwargs: Any) -> None:
        message = "Choose a date."
        super().__init__(
            label,
            [InputRequired(message)],
            filters=[check_year],
            invalid_value_message=message,
            **kwargs,
        )


class RegionTimeField(DateTimeLocalField):
    """A wall-clock time in the region's zone. `data` is in UTC, or None for empty input."""

    def __init__(self, label: str, validators: list[Any] | None = None, **kwargs: Any) -> None:
        super().__init__(
            label,
            validators,
            format="%Y-%m-%dT%H:%M",
            tz=lambda: get_config().region.time_zone,
            invalid_value_message="Choose a date and a time.",
            description=f"Local time ({get_config().region.time_zone.key}).",
            **kwargs,
        )

    def process_formdata(self, valuelist: list[Any]) -> None:
        self.data = None
        if not any(valuelist):
            return
        super().process_formdata(valuelist)
        local_time, self.data = self.data, None
        if local_time is not None:
            self.data = self.convert_to_utc(local_time)

    def convert_to_utc(self, local_time: datetime) -> datetime:
        check_year(local_time)
        # Times in one zone compare by wall clock. An unchanged value keeps its seconds, and its
        # offset in the hour that repeats when daylight saving time ends.
        stored_time: datetime | None = self.object_data
        if stored_time is not None:
            stored_minute = stored_time.replace(second=0, microsecond=0)
            if stored_minute.astimezone(local_time.tzinfo) == local_time:
                return stored_time
        utc_time = local_time.astimezone(UTC)
        if utc_time.astimezone(local_time.tzinfo) != local_time:
            raise ValueError(
                f"{local_time:%H:%M} doesn’t exist on that day, because the clocks go forward. "
                "Choose an earlier or a later time."
            )
        return utc_time


class CoordinateField(Field):
    """Decimal degrees, typed with a decimal point or a decimal comma."""

    widget = TextInput()
    data: float | None

    def __init__(
        self, label: str, get_range: Callable[[], tuple[float, float]], **kwargs: Any
    ) -> None:
        super().__init__(label, [InputRequired("Fill in this field.")], **kwargs)
        self.minimum, self.maximum = get_range()
        # The decimal keypad of a phone has no minus sign.
        self.render_kw = {"inputmode": "decimal" if self.minimum >= 0 else "text"}
        self.description = f"Decimal degrees, from {self.minimum:g} to {self.maximum:g}."

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return "" if self.data is None else f"{self.data:.6f}".rstrip("0").rstrip(".")

    def process_formdata(self, valuelist: list[Any]) -> None:
        text = str(valuelist[0]).strip().removesuffix("°") if valuelist else ""
        if not DECIMAL_PATTERN.fullmatch(text):
            raise ValueError(f"Enter decimal degrees, such as {self.minimum:.4f}.")
        self.data = float(text.replace(",", "."))
        if not self.minimum <= self.data <= self.maximum:
            raise ValueError(
                f"That’s outside the map. Enter a value from {self.minimum:g} to {self.maximum:g}."
            )


class CodeListField(Field):
    """A list of short codes, typed with commas between them."""

    widget = TextInput()
    data: list[str]

    def _value(self) -> str:
        return ", ".join(self.data or [])

    def process_formdata(self, valuelist: list[Any]) -> None:
        codes = [code.strip() for text in valuelist for code in re.split("[,;]", str(text))]
        self.data = list(dict.fromkeys(code for code in codes if code))


class UploadField(FileField):
    """`data` is the uploaded file, or None. The description states `max_bytes`."""

    def __init__(
        self,
        label: str,
        max_bytes: int,
        *,
        accept: str | None = None,
        is_required: bool = False,
        description: str = "",
        **kwargs: Any,
    ) -> None:
        self.max_bytes = max_bytes
        self.size_message = f"Choose a file of up to {format_megabytes(max_bytes)}."
        attributes = {
            "accept": accept or False,
            "data-max-bytes": max_bytes,
            "data-size-message": self.size_message,
        }
        super().__init__(
            label,
            [DataRequired("Choose a file.")] if is_required else [],
            description=f"{description} Up to {format_megabytes(max_bytes)}.".strip(),
            render_kw=attributes,
            **kwargs,
        )

    def process_data(self, value: Any) -> None:
        self.data = None

    def process_formdata(self, valuelist: list[Any]) -> None:
        uploads = [value for value in valuelist if isinstance(value, FileStorage) and value]
        if not uploads:
            return
        self.data = uploads[0]
        byte_count = self.data.stream.seek(0, os.SEEK_END)
        self.data.stream.seek(0)
        if byte_count > self.max_bytes:
            raise ValueError(self.size_message)
