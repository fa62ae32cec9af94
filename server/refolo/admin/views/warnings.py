"""Weather warnings. Staff write their own, and can only delete those from official bulletins."""

from collections.abc import Sequence
from typing import Any, ClassVar

from sqlalchemy import ColumnElement, and_, or_, select
from sqlalchemy.orm import selectinload
from wtforms import Form, RadioField, ValidationError
from wtforms.validators import InputRequired

from refolo.admin.fields import (
    CheckboxListField,
    MultilineField,
    RegionTimeField,
    TextField,
    build_choices,
)
from refolo.admin.views.base import EditorView
from refolo.admin.views.spots import list_spot_choices
from refolo.clock import get_current_time
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.sea.models import WarningLevel, WeatherWarning
from refolo.wind.models import Spot, SpotKind

MAX_HEADLINE_LENGTH = 160
MAX_TEXT_LENGTH = 2000


class PortListField(CheckboxListField):
    """Reads `WeatherWarning.port_ids` and writes `WeatherWarning.ports`."""

    def populate_obj(self, obj: Any, name: str) -> None:
        obj.ports = list(db.session.scalars(select(Spot).where(Spot.id.in_(self.data or []))))


class WarningForm(Form):
    area = TextField("Area", 120, description="The name that members read, such as a coast.")
    level = RadioField(
        "Level",
        choices=build_choices(WarningLevel),
        coerce=WarningLevel,
        default=WarningLevel.YELLOW,
    )
    valid_from = RegionTimeField(
        "From", [InputRequired("Choose a date and a time.")], default=get_current_time
    )
    valid_to = RegionTimeField("Until", [InputRequired("Choose a date and a time.")])
    port_ids = PortListField(
        "Ports",
        choices=lambda: list_spot_choices(Spot.kind == SpotKind.PORT),
        description="With none ticked, the warning applies to the whole region.",
    )
    headline_it = TextField("Italian headline (optional)", MAX_HEADLINE_LENGTH, is_required=False)
    text_it = MultilineField("Italian text", MAX_TEXT_LENGTH, is_required=False)
    headline_en = TextField("English headline (optional)", MAX_HEADLINE_LENGTH, is_required=False)
    text_en = MultilineField("English text", MAX_TEXT_LENGTH, is_required=False)

    def validate_valid_to(self, field: RegionTimeField) -> None:
        if field.data and self.valid_from.data and field.data <= self.valid_from.data:
            raise ValidationError("The warning must end after it starts.")

    def validate_text_it(self, field: MultilineField) -> None:
        if not field.data and not self.text_en.data:
            raise ValidationError("Write the text in at least one language.")


class WarningView(EditorView[WeatherWarning]):
    model_class = WeatherWarning
    form = WarningForm
    item_name = "warning"
    title_attribute = "area"
    load_options = (selectinload(WeatherWarning.ports),)
    chip_labels: ClassVar = {"current": "Active and upcoming", "ended": "Ended"}

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        now = get_current_time()
        return {"current": WeatherWarning.valid_to >= now, "ended": WeatherWarning.valid_to < now}

    def build_filter(self) -> ColumnElement[bool]:
        """Leave out the warnings that national bulletins carry for other regions."""
        is_regional = or_(WeatherWarning.sender.is_(None), WeatherWarning.ports.any())
        return and_(is_regional, super().build_filter())

    def build_ordering(self) -> Sequence[Any]:
        return [WeatherWarning.valid_from.desc(), WeatherWarning.id]

    def build_form(self, item: WeatherWarning | None) -> Form:
        if item and item.sender is not None:
            raise NotFoundError("staff warning", item.id)
        return super().build_form(item)

    def get_stored_values(self, item: WeatherWarning) -> list[Any]:
        return [*super().get_stored_values(item), item.port_ids]

    def describe_deletion(self, item: WeatherWarning) -> list[str]:
        sentences = ["Members no longer see this warning, even while it is valid."]
        if item.sender is not None:
            sentences.append("It comes from an official bulletin, and returns with a new import.")
        return sentences
