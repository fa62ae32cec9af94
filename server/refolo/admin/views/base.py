"""Base classes that add the staff guard, our list page and our editor flow to Flask-Admin."""

import json
from collections.abc import Sequence
from hashlib import sha256
from http import HTTPStatus
from typing import Any, ClassVar, Generic

from flask import flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin.base import BaseView, expose
from flask_admin.contrib.sqla.view import ModelView
from flask_admin.helpers import get_form_data, validate_form_on_submit
from sqlalchemy import ColumnElement, true
from wtforms import Form

from refolo.admin.guards import register_guards, require_staff
from refolo.admin.queries import Model, get_row
from refolo.admin.return_path import get_return_path
from refolo.extensions import db

MAX_PAGE_INDEX = 100_000
CONFLICT_MESSAGE = (
    "Someone else saved this {item_name} after you opened it, so your changes aren’t saved yet. "
    "They are still here: check the saved version, then save again to replace it with yours."
)


class StaffView(BaseView):
    """A view that only signed-in staff reach."""

    # Raises the request size limit of a view that accepts files.
    max_request_bytes: int | None = None

    def create_blueprint(self, admin: Any) -> Any:
        blueprint = super().create_blueprint(admin)
        # In this order, a caller without a session is refused before the body is read.
        blueprint.before_request(require_staff)
        blueprint.before_request(self.raise_request_limit)
        register_guards(blueprint)
        return blueprint

    def raise_request_limit(self) -> None:
        if self.max_request_bytes is not None:
            request.max_content_length = self.max_request_bytes

    def render_form(self, template: str, form: Form, **context: Any) -> ResponseReturnValue:
        status = HTTPStatus.UNPROCESSABLE_ENTITY if form.errors else HTTPStatus.OK
        return self.render(template, form=form, **context), status

    def get_return_url(self) -> str:
        return get_return_path() or self.get_url(".index_view")


class ListView(ModelView, StaffView, Generic[Model]):
    """A searchable, paged list. Its rows come from back_office/SLUG/list.html."""

    model_class: type[Model]
    # The chips above the list, by value of the `show` parameter. The first is the default.
    chip_labels: ClassVar[dict[str, str]] = {}
    # Loads the relationships that the rows show.
    load_options: Sequence[Any] = ()

    can_create = False
    can_edit = False
    can_delete = False
    action_disallowed_list = ("delete",)
    column_list = ("id",)
    column_sortable_list = ()
    form: type[Form] = Form
    page_size = 25

    def __init__(self, name: str, category: str, slug: str) -> None:
        self.template_directory = f"back_office/{slug}"
        self.list_template = f"{self.template_directory}/list.html"
        super().__init__(
            self.model_class, db, name, category, f"admin_{slug}", slug, menu_icon_value=slug
        )

    def get_selected_chip(self) -> str:
        chip = request.args.get("show", "")
        return chip if chip in self.chip_labels else next(iter(self.chip_labels), "")

    def build_chip_filters(self) -> dict[str, ColumnElement[bool]]:
        """Return the condition of each chip. A chip without one shows every row."""
        return {}

    def build_filter(self) -> ColumnElement[bool]:
        return self.build_chip_filters().get(self.get_selected_chip(), true())

    def build_ordering(self) -> Sequence[Any]:
        raise NotImplementedError

    def build_rows(self, items: Sequence[Model]) -> Sequence[Any]:
        """Return what the list template shows for one page of `items`."""
        return items

    def get_query(self) -> Any:
        query = super().get_query().options(*self.load_options)
        return query.filter(self.build_filter()).order_by(*self.build_ordering())

    def get_count_query(self) -> Any:
        return super().get_count_query().filter(self.build_filter())

    def get_list(self, page: int | None, *args: Any, **kwargs: Any) -> Any:
        return super().get_list(min(max(page or 0, 0), MAX_PAGE_INDEX), *args, **kwargs)

    def get_requested_item(self, *, for_update: bool = False) -> Model:
        return get_row(self.model_class, request.args.get("id", ""), for_update=for_update)


class EditorView(ListView[Model]):
    """A list whose items staff create, edit and delete, through back_office/SLUG/form.html."""

    item_name: str
    title_attribute = "title"

    can_create = True
    can_edit = True
    can_delete = True

    def build_form(self, item: Model | None) -> Form:
        return self.get_form()(get_form_data(), obj=item)

    def save_item(self, form: Any, item: Model | None) -> None:
        """Write the valid `form` to `item`, or to a new row. Adding a form error cancels it."""
        item = item or self.model_class()
        form.populate_obj(item)
        db.session.add(item)

    def get_stored_values(self, item: Model) -> list[Any]:
        """Return every value of `item` that a save can overwrite."""
        return [getattr(item, column.key) for column in item.__table__.c if not column.computed]

    def compute_revision(self, item: Model | None) -> str:
        """Return a hash that changes with the stored values of `item`, or "" for a new item."""
        if item is None:
            return ""
        return sha256(json.dumps(self.get_stored_values(item), default=str).encode()).hexdigest()

    def describe_deletion(self, item: Model) -> list[str]:
        """Return one sentence for each thing that is lost with `item`."""
        raise NotImplementedError

    def delete_item(self, item: Model) -> None:
        db.session.delete(item)

    @expose("/new/", methods=("GET", "POST"))
    def create_view(self) -> Any:
        return self.process_form(None)

    @expose("/edit/", methods=("GET", "POST"))
    def edit_view(self) -> Any:
        return self.process_form(self.get_requested_item(for_update=request.method == "POST"))

    @expose("/delete/", methods=("GET", "POST"))
    def delete_view(self) -> Any:
        item = self.get_requested_item()
        title = getattr(item, self.title_attribute)
        if request.method != "POST":
            return self.render(
                "back_office/confirm.html",
                question=f"Delete “{title}”?",
                consequences=[*self.describe_deletion(item), "This can’t be undone."],
                action_label=f"Delete {self.item_name}",
                cancel_url=self.get_return_url(),
            )
        self.delete_item(item)
        db.session.commit()
        flash(f"“{title}” was deleted.")
        return redirect(self.get_url(".index_view"))

    def process_form(self, item: Model | None) -> ResponseReturnValue:
        """Show or save the form. A save based on an outdated `revision` is refused once."""
        form = self.build_form(item)
        revision = self.compute_revision(item)
        has_conflict = request.method == "POST" and request.form.get("revision", "") != revision
        if has_conflict:
            form.form_errors.append(CONFLICT_MESSAGE.format(item_name=self.item_name))
        elif validate_form_on_submit(form):
            self.save_item(form, item)
            if not form.errors:
                db.session.commit()
                flash(f"“{form[self.title_attribute].data}” was saved.")
                return redirect(self.get_return_url())
            db.session.rollback()
        return self.render_form(
            f"{self.template_directory}/form.html",
            form,
            item=item,
            revision=revision,
            has_conflict=has_conflict,
            return_url=self.get_return_url(),
        )
