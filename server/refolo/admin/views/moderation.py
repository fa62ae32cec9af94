"""The moderation queue, the page of one item, and the history of decisions."""

from collections.abc import Sequence
from math import ceil
from typing import Any

from flask import flash, redirect, request
from flask.typing import ResponseReturnValue
from flask_admin.base import expose
from sqlalchemy import select
from sqlalchemy.orm import joinedload

from refolo.admin.moderation_items import (
    ModerationItem,
    count_queue_items,
    list_queue_items,
    load_items,
)
from refolo.admin.sessions import get_current_staff
from refolo.admin.views.base import ListView, StaffView
from refolo.errors import NotFoundError
from refolo.extensions import db
from refolo.moderation.models import ModerationAction, ReportTargetType
from refolo.moderation.service import dismiss_reports, remove_item, restore_item

QUEUE_PAGE_SIZE = 10
ITEM_PATH = f"/<any({', '.join(ReportTargetType)}):target_type>/<target_id>/"
SERVICE_AND_MESSAGE_BY_DECISION = {
    "restore": (restore_item, "“{title}” was restored."),
    "remove": (remove_item, "“{title}” was removed. You can restore it from History."),
    "dismiss": (dismiss_reports, "The reports on “{title}” were dismissed."),
}


def get_item(target_type: str, target_id: str) -> ModerationItem:
    """Return an item that has been reported or moderated. Staff can open no other content."""
    [item] = load_items([(ReportTargetType(target_type), target_id)])
    if not (item.reports or item.hidden_reason or list_actions(item.target_type, target_id)):
        raise NotFoundError("reported item", target_id)
    return item


def list_actions(target_type: ReportTargetType, target_id: str) -> Sequence[ModerationAction]:
    return db.session.scalars(
        select(ModerationAction)
        .filter_by(target_type=target_type, target_id=target_id)
        .options(joinedload(ModerationAction.moderator))
        .order_by(ModerationAction.created_at.desc())
    ).all()


class QueueView(StaffView):
    @expose("/")
    def index_view(self) -> ResponseReturnValue:
        page_count = ceil(count_queue_items() / QUEUE_PAGE_SIZE)
        # Deciding the only item of the last page leaves that page empty.
        page_index = max(min(request.args.get("page", 0, type=int), page_count - 1), 0)
        return self.render(
            "back_office/moderation/queue.html",
            items=list_queue_items(page_index * QUEUE_PAGE_SIZE, QUEUE_PAGE_SIZE),
            page=page_index,
            num_pages=page_count,
            pager_url=lambda index: self.get_url(".index_view", page=index),
        )

    @expose(ITEM_PATH)
    def item_view(self, target_type: str, target_id: str) -> ResponseReturnValue:
        item = get_item(target_type, target_id)
        actions = list_actions(item.target_type, target_id)
        return self.render("back_office/moderation/item.html", item=item, actions=actions)

    @expose(f"{ITEM_PATH}<any(restore, remove, dismiss):decision>/", methods=("POST",))
    def decide_view(self, target_type: str, target_id: str, decision: str) -> ResponseReturnValue:
        item = get_item(target_type, target_id)
        apply_decision, message = SERVICE_AND_MESSAGE_BY_DECISION[decision]
        apply_decision(item.target_type, target_id, get_current_staff())
        db.session.commit()
        flash(message.format(title=item.title))
        return redirect(self.get_return_url())


class HistoryView(ListView[ModerationAction]):
    model_class = ModerationAction
    load_options = (joinedload(ModerationAction.moderator),)

    def build_ordering(self) -> Sequence[Any]:
        return [ModerationAction.created_at.desc(), ModerationAction.id]

    def build_rows(self, items: Sequence[ModerationAction]) -> Sequence[Any]:
        targets = load_items([(action.target_type, action.target_id) for action in items])
        return list(zip(items, targets, strict=True))
